import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTintBackground } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/contexts/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONE_ICONS = {
  primary: 'info',
  success: 'check-circle',
  warning: 'alert-triangle',
  error: 'alert-circle',
} as const;

interface NoticeProps {
  tone: keyof typeof TONE_ICONS;
  title?: string;
  message?: string;
  icon?: IconName;
}

/** An inline banner. `children` holds its buttons. */
export function Notice({ tone, title, message, icon, children }: PropsWithChildren<NoticeProps>) {
  const { colors } = useTheme();
  const color = `${tone}Text` as const;
  useAnnouncement(tone === 'error' ? [title, message].filter(Boolean).join('. ') : '');
  return (
    <View
      style={[
        styles.notice,
        { backgroundColor: getTintBackground(colors[tone]), borderColor: `${colors[tone]}55` },
      ]}
    >
      <View role={tone === 'error' ? 'alert' : undefined} style={styles.header}>
        <Icon name={icon ?? TONE_ICONS[tone]} size={18} color={color} />
        <View style={styles.texts}>
          {!!title && (
            <Text variant="bodyStrong" color={color}>
              {title}
            </Text>
          )}
          {!!message && (
            <Text variant={title ? 'bodySmall' : 'label'} color={title ? 'textSecondary' : color}>
              {message}
            </Text>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.md, padding: SPACING.md, borderRadius: RADIUS.card, borderWidth: 1 },
  header: { flexDirection: 'row', gap: 10 },
  texts: { flex: 1, gap: 2 },
});
