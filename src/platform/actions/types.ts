import type { ContactFields, EventFields, WifiFields } from '@/domain/payload/types';

/** Each call rejects when no app can take it. */
export interface ActionServices {
  openUrl(url: string): Promise<unknown>;
  openContactForm(contact: ContactFields): Promise<unknown>;
  openEventForm(event: EventFields): Promise<'opened' | 'permissionDenied'>;
  joinWifi(network: WifiFields): Promise<'accepted' | 'cancelled' | 'unsupported'>;
  /** Absent where the system has no public link to its Wi-Fi settings. */
  openWifiSettings?(): Promise<unknown>;
  shareText(text: string): Promise<unknown>;
}
