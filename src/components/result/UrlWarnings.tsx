import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/primitives/Notice';
import type { UrlWarning } from '@/domain/payload/types';

export function UrlWarnings({ warnings }: { warnings: UrlWarning[] }) {
  const { t } = useTranslation();
  return warnings.map((warning) => (
    <Notice
      key={warning}
      tone="warning"
      icon={warning === 'notEncrypted' ? 'unlock' : undefined}
      message={t(`result.warnings.${warning}`)}
    />
  ));
}
