import { Platform } from 'react-native';

import type { TextFieldProps } from '@/components/primitives/TextField';
import type { GeneratorType, TextFieldName } from '@/domain/generator/types';

type InputOptions = Omit<TextFieldProps, 'label'>;

const VERBATIM: InputOptions = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
  autoComplete: 'off',
};
const PROPER_NOUN: InputOptions = { autoCapitalize: 'words', autoCorrect: false };
const LINK: InputOptions = { ...VERBATIM, inputMode: 'url', placeholder: 'https://example.org' };
// The numeric keypads of iOS have no minus sign.
const COORDINATE: InputOptions = {
  ...VERBATIM,
  keyboardType: Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation',
};

export const INPUT_OPTIONS: Record<TextFieldName, InputOptions> = {
  text: { multiline: true },
  url: LINK,
  ssid: VERBATIM,
  password: { ...VERBATIM, isSecret: true },
  givenName: { ...PROPER_NOUN, autoComplete: 'given-name' },
  familyName: { ...PROPER_NOUN, autoComplete: 'family-name' },
  phoneNumber: { inputMode: 'tel', autoComplete: 'tel' },
  emailAddress: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  organization: { ...PROPER_NOUN, autoComplete: 'organization' },
  jobTitle: { autoComplete: 'organization-title' },
  website: LINK,
  address: { ...PROPER_NOUN, autoComplete: 'street-address' },
  note: { multiline: true },
  subject: {},
  body: { multiline: true },
  latitude: COORDINATE,
  longitude: COORDINATE,
};

export const NEXT_KEY_OPTIONS: InputOptions = { enterKeyHint: 'next', submitBehavior: 'submit' };

/** The layout of each form whose fields do not change one another. */
export const FIELD_ROWS: Record<Exclude<GeneratorType, 'wifi' | 'geo'>, TextFieldName[][]> = {
  text: [['text']],
  url: [['url']],
  contact: [
    ['givenName', 'familyName'],
    ['phoneNumber'],
    ['emailAddress'],
    ['organization', 'jobTitle'],
    ['website'],
    ['address'],
    ['note'],
  ],
  email: [['emailAddress'], ['subject'], ['body']],
  sms: [['phoneNumber'], ['body']],
  phone: [['phoneNumber']],
};
