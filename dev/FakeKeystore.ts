import type { Keystore } from '@/platform/vault/types';

export class FakeKeystore implements Keystore {
  readonly entries = new Map<string, string>();

  get = async (name: string) => this.entries.get(name) ?? null;
  set = async (name: string, value: string) => void this.entries.set(name, value);
  delete = async (name: string) => void this.entries.delete(name);
}
