import { splitUnescaped } from '@/domain/text/splitText';

/** A fixed length, so that the mask does not reveal the length of the password. */
export const PASSWORD_MASK = '••••••••';

const WIFI_MARKER = /WIFI:|(?:^\s*|;)(?:S:|T:(?:WPA|WEP|SAE))/i;
const PASSWORD_KEY = /(?:^|WIFI:|[\s,;])P(?:ASS(?:WORD)?|WD)?\s*:/i;
const FIELD_KEY = /^\s*(?:[STHEAIRK]|PH2)\s*:/i;

/** Replaces each Wi-Fi password in `value` by bullets, also when the value is too malformed to parse. */
export function maskWifiPassword(value: string): string {
  if (!WIFI_MARKER.test(value)) return value;
  const maskedFields: string[] = [];
  let followsPassword = false;
  for (const field of splitUnescaped(value, ';')) {
    const keyMatch = PASSWORD_KEY.exec(field);
    if (keyMatch) {
      const passwordIndex = keyMatch.index + keyMatch[0].length;
      maskedFields.push(passwordIndex < field.length ? field.slice(0, passwordIndex) + PASSWORD_MASK : field);
      followsPassword = true;
    } else {
      // A fragment without a key is the rest of a password whose semicolon was not escaped.
      followsPassword &&= !FIELD_KEY.test(field);
      maskedFields.push(followsPassword && field.trim() ? PASSWORD_MASK : field);
    }
  }
  return maskedFields.join(';');
}
