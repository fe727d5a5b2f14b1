import { t } from 'i18next';

/** Rounds to two significant digits, in the decimal units that phones show. Examples: "280 KB", "2.1 MB". */
export function formatByteCount(byteCount: number): string {
  const kilobytes = Number(Math.max(1, Math.round(byteCount / 1000)).toPrecision(2));
  return kilobytes < 1000
    ? t('export.kilobytes', { value: kilobytes })
    : t('export.megabytes', { value: kilobytes / 1000 });
}
