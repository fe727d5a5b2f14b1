import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

export function RevealButton({
  isRevealed,
  onChange,
}: {
  isRevealed: boolean;
  onChange(isRevealed: boolean): void;
}) {
  const { t } = useTranslation();
  return (
    <IconButton
      variant="plain"
      icon={isRevealed ? 'eye-off' : 'eye'}
      label={t(isRevealed ? 'common.hide' : 'common.reveal')}
      onPress={() => onChange(!isRevealed)}
    />
  );
}
