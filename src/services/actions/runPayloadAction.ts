import { canOpenURL, openSettings } from 'expo-linking';
import { t } from 'i18next';
import { Platform } from 'react-native';

import {
  createEmailUrl,
  createMapUrl,
  createPhoneUrl,
  createProductSearchUrl,
  createSmsUrl,
  createUpiUrl,
  listIosUpiApps,
} from '@/domain/actions/actionUrls';
import type { EventFields, ParsedPayload, WifiFields } from '@/domain/payload/types';
import type { AppServices } from '@/platform/services';
import { runWithSystemUi } from '@/services/systemUi';
import { copySecret } from '@/services/vault/copySecret';
import { requestChoice } from '@/store/choiceStore';
import { showSnackbar, showToast } from '@/store/messageStore';

import { runExternalAction } from './runExternalAction';

async function joinWifi(services: AppServices, network: WifiFields): Promise<void> {
  const { openWifiSettings } = services;
  const outcome = await services.joinWifi(network).catch(() => 'unsupported');
  if (outcome === 'accepted') showToast(t('actions.wifiAdded'));
  if (outcome !== 'unsupported') return;
  if (network.password) await copySecret(services, network.password);
  showSnackbar({
    message: t(network.password ? 'actions.joinWithPassword' : 'actions.joinInSettings'),
    action: openWifiSettings && {
      label: t('common.openSettings'),
      onPress: () => void runWithSystemUi(openWifiSettings),
    },
  });
}

async function addEvent(services: AppServices, event: EventFields): Promise<void> {
  if ((await services.openEventForm(event)) === 'opened') return;
  showSnackbar({
    message: t('actions.calendarDenied'),
    action: { label: t('common.openSettings'), onPress: () => void runWithSystemUi(openSettings) },
  });
}

async function selectIosUpiUrl(uri: string): Promise<string | null> {
  const apps = listIosUpiApps(uri);
  const availability = await Promise.all(apps.map(({ url }) => canOpenURL(url)));
  const installedApps = apps.filter((_, index) => availability[index]);
  if (installedApps.length <= 1) return installedApps[0]?.url ?? createUpiUrl(uri);
  return requestChoice({
    title: t('actions.payWith'),
    choices: installedApps.map(({ name, url }) => ({ label: name, value: url, variant: 'secondary' })),
  });
}

async function payUpi(services: AppServices, uri: string): Promise<void> {
  const url = Platform.OS === 'ios' ? await selectIosUpiUrl(uri) : createUpiUrl(uri);
  if (url) await services.openUrl(url);
}

async function openPayload(
  services: AppServices,
  { type, fields }: Exclude<ParsedPayload, { type: 'text' }>,
): Promise<unknown> {
  switch (type) {
    case 'url':
      return services.openUrl(fields.url);
    case 'wifi':
      return joinWifi(services, fields);
    case 'contact':
      return services.openContactForm(fields);
    case 'event':
      return addEvent(services, fields);
    case 'upi':
      return payUpi(services, fields.uri);
    case 'email':
      return services.openUrl(createEmailUrl(fields));
    case 'sms':
      return services.openUrl(createSmsUrl(fields, Platform.OS));
    case 'phone':
      return services.openUrl(createPhoneUrl(fields.number));
    case 'geo':
      return services.openUrl(createMapUrl(fields, Platform.OS));
    case 'product':
      return services.openUrl(createProductSearchUrl(fields.code));
  }
}

/** Runs the primary action of `payload`. `onCopy` is the action for text, and is offered when no app responds. */
export async function runPayloadAction(
  services: AppServices,
  payload: ParsedPayload,
  onCopy: () => void,
): Promise<void> {
  if (payload.type === 'text') onCopy();
  else await runExternalAction(JSON.stringify(payload), () => openPayload(services, payload), onCopy);
}
