import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/primitives/Notice';
import type { UrlWarning } from '@/domain/payload/types';

export function UrlWarnings({ warnings }: { warnings: UrlWarning[] }) {
  const { t } = useTranslation();
  if (warnings.length === 0) return null;
  const isOnlyUnencrypted = warnings.every((warning) => warning === 'notEncrypted');
  return (
    <Notice
      tone="warning"
      icon={isOnlyUnencrypted ? 'unlock' : undefined}
      message={warnings.map((warning) => t(`result.warnings.${warning}`)).join('\n')}
    />
  );
}
