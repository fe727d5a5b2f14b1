import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/primitives/IconButton';
import { Text } from '@/components/primitives/Text';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { removeBidiControls } from '@/domain/text/removeBidiControls';

/** Matches the start of a value: at most 140 characters on at most three lines. */
const PREVIEW_PATTERNS = [/^[^]{0,140}/u, /^(?:[^\n]*\n){0,2}[^\r\n]*/];
/** Captures the text before the host, the host with its port, and the rest. */
const URL_PARTS = /^(\s*https?:\/\/[/\\]*(?:[^/\\?#]*@)?)([^/\\?#]+)([^]*)$/i;

interface RawValueProps {
  text: string;
  isUrl: boolean;
  isSelectable: boolean;
  /** A button shown beside the text. */
  action?: ReactNode;
}

export function RawValue({ text, isUrl, isSelectable, action }: RawValueProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const fullText = removeBidiControls(text).trim();
  const preview = PREVIEW_PATTERNS.reduce((value, pattern) => pattern.exec(value)?.[0] ?? '', fullText);
  const isTruncated = !isExpanded && preview !== fullText;
  const visibleText = isTruncated ? `${preview}…` : fullText;
  // The bounds come from the full text: a truncated user name must not be emphasised as the host.
  const [, prefix = '', host = ''] = (isUrl && URL_PARTS.exec(fullText)) || [];
  const hostEnd = prefix.length + host.length;
  return (
    <View style={styles.box}>
      <Text selectable={isSelectable} color="textSecondary" style={styles.text}>
        {visibleText.slice(0, prefix.length)}
        {host !== '' && <Text variant="bodyStrong">{visibleText.slice(prefix.length, hostEnd)}</Text>}
        {visibleText.slice(hostEnd)}
      </Text>
      <View>
        {action}
        {preview !== fullText && (
          <IconButton
            variant="plain"
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            label={t('result.fullValue')}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: { flexDirection: 'row', borderRadius: RADIUS.control, backgroundColor: colors.surfaceRaised },
  text: { flex: 1, paddingHorizontal: 14, paddingVertical: SPACING.md },
}));
