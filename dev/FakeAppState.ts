import type { AppStateSource } from '@/platform/appState';
import type { AppStateStatus } from 'react-native';

export class FakeAppState implements AppStateSource {
  private status: AppStateStatus = 'active';
  private readonly listeners = new Set<(status: AppStateStatus) => void>();

  getStatus = (): AppStateStatus => this.status;

  subscribe = (listener: (status: AppStateStatus) => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  setStatus = (status: AppStateStatus): void => {
    if (status === this.status) return;
    this.status = status;
    for (const listener of [...this.listeners]) listener(status);
  };
}
