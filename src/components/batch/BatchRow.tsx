import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/primitives/IconButton';
import { IconTile } from '@/components/primitives/IconTile';
import { ListRow } from '@/components/primitives/ListRow';
import { describeScan } from '@/components/result/describeScan';
import { useServices } from '@/contexts/ServicesContext';
import { removeBatchItem } from '@/services/batch/batchSession';
import type { BatchItem } from '@/store/batchStore';

export const BatchRow = memo(function BatchRow({ item }: { item: BatchItem }) {
  const { t } = useTranslation();
  const services = useServices();
  const { title, icon, tint, formatName, sensitiveKind } = describeScan(item.record, t, item.isFlagged);
  // Serial numbers often pass the card check, and their last digits tell the rows apart.
  const lastDigits = sensitiveKind === 'payment' && /^\d+(\d{4})$/.exec(item.record.value)?.[1];
  const rowTitle = lastDigits ? `•••• ${lastDigits}` : title;
  return (
    <ListRow
      isSingleLine
      title={rowTitle}
      subtitle={item.isFlagged ? `${formatName} · ${t('batch.looksSensitive')}` : formatName}
      leading={<IconTile icon={icon} tint={tint} />}
      action={
        <IconButton
          variant="plain"
          icon="x"
          label={t('batch.remove', { title: rowTitle })}
          onPress={() => removeBatchItem(services, item)}
        />
      }
    />
  );
});
