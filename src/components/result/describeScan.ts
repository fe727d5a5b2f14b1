import type { TFunction } from 'i18next';

import type { IconName } from '@/components/primitives/Icon';
import { CATEGORY_TINTS, TINTS } from '@/constants/colors';
import { getPayloadTitle } from '@/domain/payload/getPayloadTitle';
import { parsePayload } from '@/domain/payload/parsePayload';
import {
  CATEGORY_BY_SCAN_TYPE,
  type CodeFormat,
  type DecodedCode,
  type ScanType,
  type SensitiveKind,
} from '@/domain/scan';
import { detectSensitiveKind } from '@/domain/sensitive/detectSensitiveKind';
import { getSeedWords } from '@/domain/sensitive/getSeedWords';

const FORMAT_NAMES: Record<CodeFormat, string> = {
  qr_code: 'QR Code',
  ean_13: 'EAN-13',
  ean_8: 'EAN-8',
  upc_a: 'UPC-A',
  upc_e: 'UPC-E',
  code_128: 'Code 128',
  code_39: 'Code 39',
  code_93: 'Code 93',
  itf: 'ITF',
  codabar: 'Codabar',
  aztec: 'Aztec',
  data_matrix: 'Data Matrix',
  pdf417: 'PDF417',
};

const MATRIX_FORMATS: CodeFormat[] = ['qr_code', 'aztec', 'data_matrix', 'pdf417'];

export const TYPE_ICONS: Record<Exclude<ScanType, 'other'>, IconName> = {
  url: 'link',
  wifi: 'wifi',
  contact: 'user',
  event: 'calendar',
  upi: 'credit-card',
  text: 'align-left',
  product: 'material:barcode',
  email: 'mail',
  sms: 'message-square',
  phone: 'phone',
  geo: 'map-pin',
};

function getSecretTitle(value: string, kind: SensitiveKind, t: TFunction): string {
  const wordCount = kind === 'seed' && getSeedWords(value)?.length;
  return wordCount ? t('sensitiveKinds.seedWithCount', { wordCount }) : t(`sensitiveKinds.${kind}`);
}

/** Returns what a row or sheet shows for a code. With detection enabled, `title` never contains a secret. */
export function describeScan({ value, format }: DecodedCode, t: TFunction, isDetectionEnabled = true) {
  const payload = parsePayload(value, format);
  const sensitiveKind = isDetectionEnabled ? detectSensitiveKind(payload, format) : null;
  // A UPI code is flagged, but the user must see the payee before paying.
  const isSecret = sensitiveKind !== null && payload.type !== 'upi';
  const typeName = t(`scanTypes.${payload.type}`);
  const isLabelBarcode = payload.type === 'text' && !MATRIX_FORMATS.includes(format);
  const icon: IconName = isSecret ? 'key' : TYPE_ICONS[isLabelBarcode ? 'product' : payload.type];
  return {
    payload,
    sensitiveKind,
    isSecret,
    typeName,
    formatName: FORMAT_NAMES[format],
    title: isSecret ? getSecretTitle(value, sensitiveKind, t) : getPayloadTitle(payload) || typeName,
    icon,
    tint: isSecret ? TINTS.amber : CATEGORY_TINTS[CATEGORY_BY_SCAN_TYPE[payload.type]],
  };
}

export type ScanDescription = ReturnType<typeof describeScan>;
