import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionTile } from '@/components/primitives/ActionTile';
import { TINTS } from '@/constants/colors';
import { useServices } from '@/contexts/ServicesContext';
import type { ScanRecord } from '@/domain/scan';
import { setScanStarred } from '@/services/history/scanWrites';
import { showSnackbar } from '@/store/messageStore';

export function StarTile({ record }: { record: ScanRecord }) {
  const { t } = useTranslation();
  const { database } = useServices();
  const [isStarred, setIsStarred] = useState(record.starred);
  const toggleStar = () => {
    setIsStarred(!isStarred);
    setScanStarred(database, record.id, !isStarred).catch(() => {
      setIsStarred(isStarred);
      showSnackbar({ message: t('common.saveFailed') });
    });
  };
  return (
    <ActionTile
      role="checkbox"
      aria-checked={isStarred}
      icon={isStarred ? 'material:star' : 'star'}
      tint={isStarred ? TINTS.amber : undefined}
      label={t('result.star')}
      onPress={toggleStar}
    />
  );
}
