import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Contact } from 'expo-contacts';
import { startActivityAsync } from 'expo-intent-launcher';
import { canOpenURL, openURL, sendIntent } from 'expo-linking';
import { Platform, Share } from 'react-native';

import { createAndroidContactExtras, createIosContactRecord } from '@/domain/actions/contactForms';
import { createEventForm } from '@/domain/actions/eventForm';
import { createWifiRequest } from '@/domain/actions/wifiRequest';

import type { ActionServices } from './types';
import { ScanwrenNative } from '../../../modules/scanwren-native';

/** From this iOS version the event form runs outside the app and needs no permission. */
const MIN_PERMISSIONLESS_EVENT_FORM_VERSION = 17;

async function openUrl(url: string): Promise<void> {
  try {
    await openURL(url);
  } catch (error) {
    // iOS also rejects when the user cancels its call prompt.
    const isCancelledCall = Platform.OS === 'ios' && url.startsWith('tel:') && (await canOpenURL(url));
    if (!isCancelledCall) throw error;
  }
}

export function createDeviceActionServices(): ActionServices {
  const isAndroid = Platform.OS === 'android';
  const platformVersion = parseInt(String(Platform.Version), 10);
  return {
    openUrl,
    // On Android, expo-contacts sends the name in a form that the system editor discards.
    openContactForm: (contact) =>
      isAndroid
        ? startActivityAsync('android.intent.action.INSERT', {
            type: 'vnd.android.cursor.dir/contact',
            extra: createAndroidContactExtras(contact),
          })
        : Contact.presentCreateForm(createIosContactRecord(contact)),
    async openEventForm(event) {
      const needsPermission = !isAndroid && platformVersion < MIN_PERMISSIONLESS_EVENT_FORM_VERSION;
      if (needsPermission && !(await requestCalendarPermissionsAsync()).granted) return 'permissionDenied';
      await createEventInCalendarAsync(createEventForm(event, Platform.OS));
      return 'opened';
    },
    async joinWifi(network) {
      const request = createWifiRequest(network, Platform.OS, platformVersion);
      return request ? ScanwrenNative.joinWifiNetwork(request) : 'unsupported';
    },
    openWifiSettings: isAndroid ? () => sendIntent('android.settings.WIFI_SETTINGS') : undefined,
    shareText: (message) => Share.share({ message }),
  };
}
