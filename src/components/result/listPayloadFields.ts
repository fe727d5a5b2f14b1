import dayjs from 'dayjs';
import type { TFunction } from 'i18next';

import { PASSWORD_MASK } from '@/domain/payload/maskWifiPassword';
import type { EventFields, ParsedPayload, UpiFields } from '@/domain/payload/types';
import { removeBidiControls } from '@/domain/text/removeBidiControls';
import { formatDate, formatTime } from '@/i18n/formatDate';
import type english from '@/i18n/locales/en.json';

type FieldName = keyof typeof english.result.fields;

const SECURITY_NAMES = { WPA: 'WPA/WPA2', SAE: 'WPA3', WEP: 'WEP', 'WPA2-EAP': 'WPA2-Enterprise' };

function formatEventTime({ start, end, allDay }: EventFields, t: TFunction): string {
  if (allDay) {
    const days = new Set([formatDate(start), formatDate(dayjs(end).subtract(1, 'day'))]);
    return `${[...days].join(' – ')} · ${t('result.allDay')}`;
  }
  const formatDateTime = (time: string) => `${formatDate(time)}, ${formatTime(time)}`;
  if (!end) return formatDateTime(start);
  return `${formatDateTime(start)} – ${dayjs(end).isSame(start, 'day') ? formatTime(end) : formatDateTime(end)}`;
}

function formatAmount({ amount, currency }: UpiFields, t: TFunction): string {
  if (!amount) return t('result.openAmount');
  return !currency || currency.toUpperCase() === 'INR' ? `₹${amount}` : `${amount} ${currency}`;
}

function getFieldValues(
  { type, fields }: ParsedPayload,
  isRevealed: boolean,
  t: TFunction,
): Partial<Record<FieldName, string>> {
  switch (type) {
    case 'wifi':
      return {
        security: [
          fields.security === 'nopass' ? t('result.openNetwork') : SECURITY_NAMES[fields.security],
          fields.eapMethod,
          fields.phase2Method,
          fields.hidden && t('result.hiddenNetwork'),
        ]
          .filter(Boolean)
          .join(' · '),
        identity: fields.identity,
        password: fields.password && (isRevealed ? fields.password : PASSWORD_MASK),
      };
    case 'contact':
      return {
        work: [fields.jobTitle, fields.organization].filter(Boolean).join(', '),
        phone: fields.phones.join('\n'),
        email: fields.emails.join('\n'),
        website: fields.urls.join('\n'),
        address: fields.address,
        note: fields.note,
      };
    case 'event':
      return { when: formatEventTime(fields, t), where: fields.location, note: fields.description };
    case 'upi':
      return { payeeAddress: fields.payeeAddress, amount: formatAmount(fields, t), note: fields.note };
    case 'email':
      return { subject: fields.subject, message: fields.body };
    case 'sms':
      return { message: fields.body };
    default:
      return {};
  }
}

/** Returns the non-empty fields of `payload` that the sheet's title does not already show. */
export function listPayloadFields(payload: ParsedPayload, isRevealed: boolean, t: TFunction) {
  return (Object.entries(getFieldValues(payload, isRevealed, t)) as [FieldName, string][])
    .filter(([, value]) => value)
    .map(([name, value]) => ({ name, label: t(`result.fields.${name}`), value: removeBidiControls(value) }));
}
