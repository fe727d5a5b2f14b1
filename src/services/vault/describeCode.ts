import { t } from 'i18next';

import { getPayloadTitle } from '@/domain/payload/getPayloadTitle';
import { parsePayload } from '@/domain/payload/parsePayload';
import type { DecodedCode } from '@/domain/scan';
import { detectSensitiveKind } from '@/domain/sensitive/detectSensitiveKind';
import type { VaultKind } from '@/domain/vault';

/** Returns the kind and default label. Only a network name or a host is taken from the value. */
export function describeCode({ value, format }: DecodedCode): { kind: VaultKind; label: string } {
  const payload = parsePayload(value, format);
  const sensitiveKind = detectSensitiveKind(payload, format);
  if (sensitiveKind) return { kind: sensitiveKind, label: t(`sensitiveKinds.${sensitiveKind}`) };
  const publicName = payload.type === 'wifi' || payload.type === 'url' ? getPayloadTitle(payload) : '';
  return {
    kind: payload.type === 'wifi' ? 'wifi' : 'other',
    label: publicName || t(`scanTypes.${payload.type}`),
  };
}
