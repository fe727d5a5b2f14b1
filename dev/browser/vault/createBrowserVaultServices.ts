import type { VaultServices } from '@/platform/vault/types';

import { FakeAuthenticator } from '../../FakeAuthenticator';

const KEYSTORE_PREFIX = 'keystore.';

let clipboardTimer: ReturnType<typeof setTimeout> | undefined;

async function clearClipboard(text: string): Promise<void> {
  // A page reaches the clipboard only while it has focus.
  if (!document.hasFocus())
    await new Promise((resolve) => addEventListener('focus', resolve, { once: true }));
  // As on Android, an unreadable clipboard is cleared regardless of its content.
  const currentText = await navigator.clipboard.readText().catch(() => text);
  if (currentText === text) await navigator.clipboard.writeText('');
}

export function createBrowserVaultServices(): VaultServices {
  return {
    keystore: {
      get: async (name) => localStorage.getItem(KEYSTORE_PREFIX + name),
      set: async (name, value) => localStorage.setItem(KEYSTORE_PREFIX + name, value),
      delete: async (name) => localStorage.removeItem(KEYSTORE_PREFIX + name),
    },
    authenticator: new FakeAuthenticator(),
    loadCrypto: async () => crypto,
    // A page load counts as a reboot.
    getElapsedRealtime: () => performance.now(),
    async copySensitiveText(text, clearAfterSeconds) {
      await navigator.clipboard.writeText(text);
      clearTimeout(clipboardTimer);
      clipboardTimer = setTimeout(() => clearClipboard(text).catch(console.warn), clearAfterSeconds * 1000);
    },
    // A page cannot block screenshots, so the request is only recorded.
    setScreenProtected: async (isProtected) =>
      void document.body.toggleAttribute('data-screen-protected', isProtected),
  };
}
