import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/primitives/MenuRow';
import { TINTS } from '@/constants/colors';
import { useServices } from '@/contexts/ServicesContext';
import { clearHistory } from '@/services/history/scanDeletion';
import { confirmDestructiveAction } from '@/store/choiceStore';

export function ClearHistoryRow() {
  const { t } = useTranslation();
  const { database } = useServices();
  const confirmAndClear = async () => {
    const isConfirmed = await confirmDestructiveAction({
      title: t('history.clear.title'),
      message: t('history.clear.message'),
      confirmLabel: t('history.clear.action'),
    });
    if (isConfirmed) await clearHistory(database);
  };
  return (
    <MenuRow
      icon="trash-2"
      tint={TINTS.rose}
      title={t('history.clear.action')}
      isDestructive
      onPress={confirmAndClear}
    />
  );
}
