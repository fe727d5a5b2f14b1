import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Header } from '@/components/navigation/Header';
import { ActionTile } from '@/components/primitives/ActionTile';
import { Button } from '@/components/primitives/Button';
import { ButtonRow } from '@/components/primitives/ButtonRow';
import { Overlay } from '@/components/primitives/Overlay';
import { Screen } from '@/components/primitives/Screen';
import { SPACING } from '@/constants/layout';
import { moveCorner } from '@/domain/documents/moveCorner';
import { FULL_FRAME, rotateQuad } from '@/domain/documents/pageGeometry';
import type { Page, PageOriginal } from '@/domain/documents/types';
import type { Point, Quad } from '@/domain/geometry';
import { useScreenLayout } from '@/hooks/useScreenLayout';
import { showToast } from '@/store/messageStore';

import { CORNER_NAMES, CropArea } from './CropArea';
import { NudgeButtons } from './NudgeButtons';

interface CropOverlayProps {
  page: Page;
  original: PageOriginal;
  onApply(corners: Quad): void;
  onClose(): void;
}

function CropScreen({ page, original, onApply, onClose }: CropOverlayProps) {
  const { t } = useTranslation();
  const { bottomPadding } = useScreenLayout();
  // The photo is shown with the page's rotation, and so are these corners.
  const [corners, setCorners] = useState(() => rotateQuad(page.corners, page.rotation));
  const [selectedIndex, setSelectedIndex] = useState(0);
  const nudgeCorner = (offset: Point) => {
    const { x, y } = corners[selectedIndex];
    setCorners(moveCorner(corners, selectedIndex, { x: x + offset.x, y: y + offset.y }));
  };
  const resetToDetectedCorners = () => {
    if (original.detectedCorners) setCorners(rotateQuad(original.detectedCorners, page.rotation));
    else showToast(t('editor.crop.noEdges'));
  };
  const applyCrop = () => {
    onApply(rotateQuad(corners, 360 - page.rotation));
    onClose();
  };
  return (
    <Screen header={<Header title={t('editor.crop.title')} subtitle={t('editor.crop.hint')} />}>
      <CropArea
        page={page}
        photoSize={original}
        corners={corners}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
        onChange={setCorners}
      />
      <NudgeButtons
        cornerLabel={t(`editor.crop.corners.${CORNER_NAMES[selectedIndex]}`)}
        onNudge={nudgeCorner}
      />
      <View style={{ gap: SPACING.md, paddingBottom: bottomPadding }}>
        <ButtonRow>
          <ActionTile
            icon="material:auto-fix"
            label={t('editor.crop.auto')}
            onPress={resetToDetectedCorners}
          />
          <ActionTile
            icon="maximize"
            label={t('editor.crop.fullPage')}
            onPress={() => setCorners(FULL_FRAME)}
          />
        </ButtonRow>
        <ButtonRow>
          <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
          <Button label={t('common.done')} onPress={applyCrop} />
        </ButtonRow>
      </View>
    </Screen>
  );
}

export function CropOverlay(props: CropOverlayProps) {
  const { t } = useTranslation();
  return (
    <Overlay label={t('editor.crop.title')} onClose={props.onClose}>
      <CropScreen {...props} />
    </Overlay>
  );
}
