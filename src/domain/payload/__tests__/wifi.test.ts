import fc from 'fast-check';

import { getPayloadTitle } from '../getPayloadTitle';
import { maskWifiPassword } from '../maskWifiPassword';
import { parsePayload } from '../parsePayload';

describe('Wi-Fi', () => {
  test.each([
    ['escapes', 'WIFI:S:a\\;b\\\\;P:\\:\\,\\x\\\\;;', { ssid: 'a;b\\', password: ':,x\\' }],
    ['an unescaped semicolon', 'WIFI:S:a;P:b;c;;d', { password: 'b;c' }],
    ['enclosing quotes', 'WIFI:S:"AB12";P:"a\\\\";;', { ssid: 'AB12', password: 'a\\' }],
    ['escaped or single quotes', 'WIFI:S:"a\\";P:";;', { ssid: '"a"', password: '"' }],
    ['literal values', 'WIFI:S: a%20b ;P:c+d ;;', { ssid: ' a%20b ', password: 'c+d ' }],
    ['key names in values', 'WIFI:P:S:1;S:P:2', { ssid: 'P:2', password: 'S:1' }],
    ['line breaks and unknown fields', 'wifi:r:1;\r\ns:a;\nh:TRUE;\n', { ssid: 'a', hidden: true }],
    ['empty fields', 'WIFI:T:;S:a;P:;H:;;', { security: 'nopass', password: '', hidden: false }],
    ['a password without a type', 'WIFI:S:a;P:12345678;;', { security: 'WPA' }],
    [
      'enterprise fields',
      'WIFI:S:a;E:PEAP;PH2:MSCHAPV2;I:user;P:b;;',
      { security: 'WPA2-EAP', eapMethod: 'PEAP', phase2Method: 'MSCHAPV2', identity: 'user' },
    ],
  ])('reads %s', (_, value, fields) => {
    expect(parsePayload(value)).toMatchObject({ type: 'wifi', fields });
  });

  test.each([
    ['wpa2-psk', 'WPA'],
    ['WPA2/WPA3', 'WPA'],
    ['WPA3', 'SAE'],
    ['WPA3-SAE', 'SAE'],
    ['wep', 'WEP'],
    ['WPA-EAP', 'WPA2-EAP'],
    ['None', 'nopass'],
  ])('maps the type %s to %s', (type, security) => {
    expect(parsePayload(`WIFI:T:${type};S:a;P:b;;`).fields.security).toBe(security);
  });

  test.each(['WIFI:', 'WIFI:S:"";P:b;;', 'S:a;T:WPA;P:b;;'])('keeps %j as text', (value) => {
    expect(parsePayload(value).type).toBe('text');
  });
});

describe('maskWifiPassword', () => {
  test('replaces only the password, whatever its length and characters', () => {
    fc.assert(
      fc.property(fc.string({ minLength: 1 }), (password) => {
        const value = `WIFI:S:SHOP:1;P:${password.replace(/[\\;]/g, '\\$&')};H:true;;`;
        expect(maskWifiPassword(value)).toBe('WIFI:S:SHOP:1;P:••••••••;H:true;;');
      }),
      { seed: 1 },
    );
  });

  test.each([
    'wifi:p:secret;s:;;',
    'S:a;T:WPA;P:secret;;',
    'P:secret;S:a',
    'Guest access WIFI:S:a;\n P:secret',
    'WIFI:S:a;P:secret;secret;T:WPA;;',
    'WIFI:S:a;P:secret;P:secret;;',
    'WIFI:S:a\\;P:secret;;',
    'WIFI:S:a,T:WPA,P:secret',
    'WIFI:T:WPA\nS:a\nP:secret',
    'WIFI:T:WPA S:a P:secret',
    'WIFI:SSID:a;PASSWORD:secret;;',
  ])('hides the password of %j in the raw value and the title', (value) => {
    expect(maskWifiPassword(value)).not.toContain('secret');
    expect(getPayloadTitle(parsePayload(value))).not.toContain('secret');
  });

  test.each(['WIFI:S:a;P:;;', 'Lot 5;P:12', 'https://example.com'])('leaves %j unchanged', (value) => {
    expect(maskWifiPassword(value)).toBe(value);
  });
});
