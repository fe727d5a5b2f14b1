import { useTranslation } from 'react-i18next';

import { Button } from '@/components/primitives/Button';
import { IconTile } from '@/components/primitives/IconTile';
import { ProgressBar } from '@/components/primitives/ProgressBar';
import { Sheet } from '@/components/primitives/Sheet';
import type { SheetPanelProps } from '@/components/primitives/SheetPanel';
import { Text } from '@/components/primitives/Text';
import { TINTS } from '@/constants/colors';
import { MAX_IMAGE_MEGAPIXELS } from '@/domain/codes/imageLimits';
import { useDelayedFlag } from '@/hooks/decode/useDelayedFlag';
import type { ImageDecode } from '@/hooks/decode/useImageDecode';

import { CodeList } from './CodeList';

/** A decode that ends sooner shows no progress, so that the sheet does not flash. */
const PROGRESS_DELAY_MS = 300;
/** Stands for the first pass, which reports no progress. */
const MIN_PROGRESS = 0.06;

const FAILURE_ICONS = {
  notFound: 'search',
  unreadable: 'alert-triangle',
  tooLarge: 'maximize-2',
  interrupted: 'alert-triangle',
} as const;

/** Shows the progress, the failure or the list of codes of an image decode. */
export function ImageDecodeSheet({ decode }: { decode: ImageDecode }) {
  const { t } = useTranslation();
  const { state, pickImage, selectCode, dismiss } = decode;
  const isProgressVisible = useDelayedFlag(state.status === 'decoding', PROGRESS_DELAY_MS);

  function getContent(): Omit<SheetPanelProps, 'isClosing' | 'onClose'> | null {
    switch (state.status) {
      case 'idle':
      case 'picking':
        return null;
      case 'decoding':
        if (!isProgressVisible) return null;
        return {
          title: t('decode.progress.title'),
          leading: <IconTile icon="image" tint={TINTS.blue} />,
          isDismissible: false,
          children: (
            <>
              <Text color="textSecondary">{t('decode.progress.message')}</Text>
              <ProgressBar
                progress={Math.max(MIN_PROGRESS, state.progress)}
                label={t('decode.progress.title')}
              />
              <Button variant="secondary" label={t('common.cancel')} onPress={dismiss} />
            </>
          ),
        };
      case 'found':
        return {
          title: t('decode.chooseCode'),
          overline: t('decode.codeCount', { count: state.codes.length }),
          leading: <IconTile icon="layers" tint={TINTS.blue} />,
          children: <CodeList codes={state.codes} onSelect={selectCode} />,
        };
      default:
        return {
          title: t(`decode.failures.${state.status}.title`),
          leading: <IconTile icon={FAILURE_ICONS[state.status]} tint={TINTS.amber} />,
          children: (
            <>
              <Text role="alert" color="textSecondary">
                {t(`decode.failures.${state.status}.message`, { megapixels: MAX_IMAGE_MEGAPIXELS })}
              </Text>
              <Button size="large" icon="image" label={t('decode.pickAnother')} onPress={pickImage} />
            </>
          ),
        };
    }
  }

  const content = getContent();
  return (
    <Sheet title="" titleLineLimit={4} {...content} isOpen={content !== null} onClose={dismiss}>
      {content?.children}
    </Sheet>
  );
}
