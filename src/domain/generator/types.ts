export const GENERATOR_TYPES = ['text', 'url', 'wifi', 'contact', 'email', 'sms', 'phone', 'geo'] as const;
export type GeneratorType = (typeof GENERATOR_TYPES)[number];

export const WIFI_SECURITY_OPTIONS = ['WPA', 'SAE', 'WEP', 'nopass'] as const;
export type WifiSecurityOption = (typeof WIFI_SECURITY_OPTIONS)[number];

const EMPTY_TEXT_FIELDS = {
  text: '',
  url: '',
  ssid: '',
  password: '',
  givenName: '',
  familyName: '',
  phoneNumber: '',
  emailAddress: '',
  organization: '',
  jobTitle: '',
  website: '',
  address: '',
  note: '',
  subject: '',
  body: '',
  latitude: '',
  longitude: '',
};
export type TextFieldName = keyof typeof EMPTY_TEXT_FIELDS;

/** Form values as typed. Each type has its own draft and reads only its own fields. */
export interface GeneratorDraft extends Record<TextFieldName, string> {
  security: WifiSecurityOption;
  hidden: boolean;
}

export const EMPTY_DRAFT: GeneratorDraft = { ...EMPTY_TEXT_FIELDS, security: 'nopass', hidden: false };

export type GeneratorErrorCode =
  | 'textRequired'
  | 'linkRequired'
  | 'linkSchemeMissing'
  | 'linkSchemeUnsupported'
  | 'linkWhitespace'
  | 'linkHost'
  | 'ssidRequired'
  | 'ssidLength'
  | 'passwordRequired'
  | 'wpaPasswordShort'
  | 'wpaPasswordLong'
  | 'wepPasswordLength'
  | 'nameRequired'
  | 'emailRequired'
  | 'emailFormat'
  | 'phoneRequired'
  | 'phoneCharacters'
  | 'latitudeRequired'
  | 'latitudeRange'
  | 'longitudeRequired'
  | 'longitudeRange'
  | 'coordinateFormat'
  | 'capacity';

export interface GeneratorError {
  fieldName: TextFieldName;
  code: GeneratorErrorCode;
  /** The payload size, for a `capacity` error. */
  byteCount?: number;
}
