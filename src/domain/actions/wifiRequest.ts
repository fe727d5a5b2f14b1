import type { WifiFields } from '@/domain/payload/types';

const MIN_ADD_NETWORKS_API_LEVEL = 30;

/** Returns null for a network that the user must join in the system settings. */
export function createWifiRequest(
  { ssid, password, security, hidden }: WifiFields,
  platform: string,
  platformVersion: number,
) {
  if (security === 'WPA2-EAP' || (security !== 'nopass' && password === '')) return null;
  if (platform === 'android' && (platformVersion < MIN_ADD_NETWORKS_API_LEVEL || security === 'WEP'))
    return null;
  return { ssid, password, security, hidden };
}
