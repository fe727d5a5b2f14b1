import { t } from 'i18next';

export function formatDelay(seconds: number): string {
  if (seconds === 0) return t('vault.delay.immediately');
  return seconds < 60
    ? t('vault.delay.seconds', { count: seconds })
    : t('vault.delay.minutes', { count: seconds / 60 });
}
