import type { EmailFields, GeoFields, SmsFields } from '@/domain/payload/types';

/** iOS has no chooser for `upi://`, so each payment app is addressed by its own scheme. */
const IOS_UPI_APPS = [
  { name: 'Google Pay', baseUrl: 'gpay://upi/pay' },
  { name: 'PhonePe', baseUrl: 'phonepe://pay' },
  { name: 'Paytm', baseUrl: 'paytmmp://pay' },
  { name: 'BHIM', baseUrl: 'bhim://upi/pay' },
];

/** Percent-encodes everything except the delimiters that diallers and mail apps expect to be literal. */
function encodeRecipients(recipients: string): string {
  return recipients.replace(/[^@+,;=]+/g, encodeURIComponent);
}

function encodePhoneNumber(number: string): string {
  return encodeRecipients(number.replace(/\s/g, ''));
}

export function createPhoneUrl(number: string): string {
  return `tel:${encodePhoneNumber(number)}`;
}

export function createSmsUrl({ number, body }: SmsFields, platform: string): string {
  const query = body && `${platform === 'ios' ? '&' : '?'}body=${encodeURIComponent(body)}`;
  return `sms:${encodePhoneNumber(number)}${query}`;
}

export function createEmailUrl({ to, subject, body }: EmailFields): string {
  const query = Object.entries({ subject, body })
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
  return `mailto:${encodeRecipients(to)}${query && `?${query}`}`;
}

export function createMapUrl({ latitude, longitude, query }: GeoFields, platform: string): string {
  const coordinates = `${latitude},${longitude}`;
  // Android delimits a pin's label with parentheses, which encodeURIComponent leaves as they are.
  const label = encodeURIComponent(query).replace(/\(/g, '%28').replace(/\)/g, '%29');
  // By convention, geo:0,0?q= is a search and not a pin at 0,0.
  const isSearch = latitude === 0 && longitude === 0 && query !== '';
  if (platform === 'android') {
    return `geo:${coordinates}?q=${isSearch ? label : coordinates + (label && `(${label})`)}`;
  }
  return `https://maps.apple.com/?${isSearch ? '' : `ll=${coordinates}&`}q=${label || coordinates}`;
}

export function createProductSearchUrl(code: string): string {
  return `https://duckduckgo.com/?q=${encodeURIComponent(code)}`;
}

/** Android matches schemes and hosts case-sensitively. The query, which may be signed, stays unchanged. */
export function createUpiUrl(uri: string, baseUrl = 'upi://pay'): string {
  return uri.replace(/^upi:\/\/pay/i, baseUrl);
}

export function listIosUpiApps(uri: string): { name: string; url: string }[] {
  return IOS_UPI_APPS.map(({ name, baseUrl }) => ({ name, url: createUpiUrl(uri, baseUrl) }));
}
