import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Button } from '@/components/primitives/Button';
import { ButtonRow } from '@/components/primitives/ButtonRow';
import { useServices } from '@/contexts/ServicesContext';
import type { GeneratorType } from '@/domain/generator/types';
import { createQrCodeFile } from '@/services/generator/createQrCodeFile';
import { saveFilesToGallery } from '@/services/sharing/saveFilesToGallery';
import { shareFiles } from '@/services/sharing/shareFiles';

const EXPORT_ACTIONS = { save: saveFilesToGallery, share: shareFiles };
type ExportAction = keyof typeof EXPORT_ACTIONS;

/** Save to gallery and Share, disabled while `payload` is null. */
export function CodeActions({ type, payload }: { type: GeneratorType; payload: string | null }) {
  const { t } = useTranslation();
  const services = useServices();
  const anchor = useRef<View>(null);
  const [runningAction, setRunningAction] = useState<ExportAction | null>(null);

  async function exportCode(action: ExportAction) {
    if (payload === null || runningAction) return;
    Keyboard.dismiss();
    setRunningAction(action);
    await EXPORT_ACTIONS[action](services, [createQrCodeFile(services, type, payload)], { anchor });
    setRunningAction(null);
  }

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="download"
        label={t('generator.save')}
        disabled={payload === null}
        isBusy={runningAction === 'save'}
        onPress={() => exportCode('save')}
      />
      <View ref={anchor} collapsable={false}>
        <Button
          icon="share-2"
          label={t('common.share')}
          disabled={payload === null}
          isBusy={runningAction === 'share'}
          onPress={() => exportCode('share')}
        />
      </View>
    </ButtonRow>
  );
}
