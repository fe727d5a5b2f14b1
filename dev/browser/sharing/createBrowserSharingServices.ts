import type { SharingServices } from '@/platform/sharing/types';

export function createBrowserSharingServices(): SharingServices {
  return {};
}
