import type { IconName } from '@/components/primitives/Icon';
import { TINTS } from '@/constants/colors';
import type { VaultKind } from '@/domain/vault';
import type { BiometricType } from '@/platform/vault/types';

export const BIOMETRIC_ICONS: Record<BiometricType, IconName> = {
  fingerprint: 'material:fingerprint',
  face: 'material:face-recognition',
};

export const KIND_TILES: Record<VaultKind, { icon: IconName; tint: string }> = {
  payment: { icon: 'credit-card', tint: TINTS.green },
  crypto: { icon: 'material:wallet-outline', tint: TINTS.amber },
  privateKey: { icon: 'key', tint: TINTS.rose },
  seed: { icon: 'material:format-list-numbered', tint: TINTS.violet },
  wifi: { icon: 'wifi', tint: TINTS.teal },
  other: { icon: 'lock', tint: TINTS.slate },
};
