export const CODE_FORMATS = [
  'qr_code',
  'ean_13',
  'ean_8',
  'upc_a',
  'upc_e',
  'code_128',
  'code_39',
  'code_93',
  'itf',
  'codabar',
  'aztec',
  'data_matrix',
  'pdf417',
] as const;
export type CodeFormat = (typeof CODE_FORMATS)[number];

export const SCAN_CATEGORIES = [
  'url',
  'wifi',
  'contact',
  'event',
  'payment',
  'text',
  'product',
  'other',
] as const;
export type ScanCategory = (typeof SCAN_CATEGORIES)[number];

export const CATEGORY_BY_SCAN_TYPE = {
  url: 'url',
  wifi: 'wifi',
  contact: 'contact',
  event: 'event',
  upi: 'payment',
  text: 'text',
  product: 'product',
  email: 'other',
  sms: 'other',
  phone: 'other',
  geo: 'other',
  other: 'other',
} as const satisfies Record<string, ScanCategory>;
export type ScanType = keyof typeof CATEGORY_BY_SCAN_TYPE;

export type ScanSource = 'camera' | 'gallery' | 'batch';

export type SensitiveKind = 'payment' | 'crypto' | 'privateKey' | 'seed' | 'other';

export interface DecodedCode {
  value: string;
  format: CodeFormat;
}

export interface ScanRecord extends DecodedCode {
  id: string;
  type: ScanType;
  category: ScanCategory;
  starred: boolean;
  source: ScanSource;
  /** ISO 8601, UTC. */
  createdAt: string;
}
