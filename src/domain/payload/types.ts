/** An absent optional field is an empty string or an empty array. */

export type UrlWarning = 'userInfo' | 'lookAlikeHost' | 'ipAddress' | 'notEncrypted';

export interface UrlFields {
  url: string;
  host: string;
  warnings: UrlWarning[];
}

export type WifiSecurity = 'WPA' | 'SAE' | 'WEP' | 'WPA2-EAP' | 'nopass';

export interface WifiFields {
  ssid: string;
  password: string;
  security: WifiSecurity;
  hidden: boolean;
  eapMethod: string;
  phase2Method: string;
  identity: string;
}

export interface ContactFields {
  name: string;
  givenName: string;
  familyName: string;
  organization: string;
  jobTitle: string;
  address: string;
  note: string;
  phones: string[];
  emails: string[];
  urls: string[];
}

export interface EventFields {
  title: string;
  /** `YYYY-MM-DD` when `allDay`; otherwise `YYYY-MM-DDTHH:mm:ss`, with `Z` unless the time is floating. */
  start: string;
  /** Same format as `start`. Exclusive when `allDay`; empty when a timed event has no end. */
  end: string;
  allDay: boolean;
  location: string;
  description: string;
}

export interface UpiFields {
  /** The scanned URI without surrounding whitespace, otherwise unchanged. */
  uri: string;
  payeeAddress: string;
  payeeName: string;
  amount: string;
  currency: string;
  note: string;
}

export interface EmailFields {
  to: string;
  subject: string;
  body: string;
}

export interface SmsFields {
  number: string;
  body: string;
}

export interface PhoneFields {
  number: string;
}

export interface GeoFields {
  latitude: number;
  longitude: number;
  query: string;
}

export interface ProductFields {
  code: string;
}

export interface TextFields {
  text: string;
}

export type ParsedPayload =
  | { type: 'url'; fields: UrlFields }
  | { type: 'wifi'; fields: WifiFields }
  | { type: 'contact'; fields: ContactFields }
  | { type: 'event'; fields: EventFields }
  | { type: 'upi'; fields: UpiFields }
  | { type: 'email'; fields: EmailFields }
  | { type: 'sms'; fields: SmsFields }
  | { type: 'phone'; fields: PhoneFields }
  | { type: 'geo'; fields: GeoFields }
  | { type: 'product'; fields: ProductFields }
  | { type: 'text'; fields: TextFields };
