import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/primitives/Button';
import { SPACING } from '@/constants/layout';
import { usePageExport } from '@/hooks/export/usePageExport';
import { useScreenLayout } from '@/hooks/useScreenLayout';

import { DESTINATION_ICONS } from './destinationIcons';
import { ExportSheet } from './ExportSheet';

/** Below this width, the longest translated labels fit only without their icons. */
const MIN_WIDTH_FOR_ICONS = 384;

interface ExportBarProps {
  documentId: string;
  /** Runs after every page was saved or passed to another app. */
  onExported?(): void;
}

export function ExportBar({ documentId, onExported }: ExportBarProps) {
  const { t } = useTranslation();
  const hasIcons = useScreenLayout().width >= MIN_WIDTH_FOR_ICONS;
  const pageExport = usePageExport(onExported);
  const anchor = useRef<View>(null);
  const buttons = [
    { destination: 'gallery', label: t('common.save'), variant: 'secondary' },
    { destination: 'companion', label: t('export.companion'), variant: 'secondary' },
    { destination: 'share', label: t('common.share'), variant: 'primary' },
  ] as const;
  return (
    <View ref={anchor} collapsable={false} style={styles.bar}>
      {buttons.map(({ destination, ...buttonProps }) => (
        <Button
          key={destination}
          {...buttonProps}
          icon={hasIcons ? DESTINATION_ICONS[destination] : undefined}
          onPress={() => pageExport.openExport({ documentId, destination, anchor })}
          style={styles.button}
        />
      ))}
      <ExportSheet pageExport={pageExport} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '28%', paddingHorizontal: SPACING.sm },
});
