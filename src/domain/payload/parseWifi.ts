import { splitUnescaped } from '@/domain/text/splitText';

import { getEscapedValues, parseKeyValueRecord, unescapeRecordValue } from './syntax/keyValueRecord';
import type { WifiFields, WifiSecurity } from './types';

function removeEnclosingQuotes(escapedValue: string): string {
  const parts = splitUnescaped(escapedValue, '"');
  const isQuoted = parts.length > 2 && !parts[0] && !parts[parts.length - 1];
  return isQuoted ? escapedValue.slice(1, -1) : escapedValue;
}

function getSecurity(type: string, password: string, eapMethod: string): WifiSecurity {
  if (/EAP|ENTERPRISE|802\.?1X/i.test(type)) return 'WPA2-EAP';
  // A WPA2/WPA3 transition network accepts WPA2, which every phone supports.
  if (/WPA(?!-?3)/i.test(type)) return 'WPA';
  if (/SAE|WPA/i.test(type)) return 'SAE';
  if (/WEP/i.test(type)) return 'WEP';
  if (/NOPASS|NONE|OPEN|OWE/i.test(type)) return 'nopass';
  if (eapMethod) return 'WPA2-EAP';
  return password ? 'WPA' : 'nopass';
}

/** Parses the body of `WIFI:`. Returns null without an SSID. */
export function parseWifi(body: string): WifiFields | null {
  const record = parseKeyValueRecord(body);
  const getValue = (key: string) =>
    unescapeRecordValue(removeEnclosingQuotes(getEscapedValues(record, key)[0] ?? ''));

  const ssid = getValue('S');
  if (!ssid) return null;
  const password = getValue('P');
  const eapMethod = getValue('E');
  return {
    ssid,
    password,
    security: getSecurity(getValue('T'), password, eapMethod),
    hidden: /^(?:true|yes|1)$/i.test(getValue('H').trim()),
    eapMethod,
    phase2Method: getValue('PH2'),
    identity: getValue('I'),
  };
}
