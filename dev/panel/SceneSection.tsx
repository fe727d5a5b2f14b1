import { Chip } from '@/components/primitives/Chip';

import { PanelSection } from './PanelSection';
import {
  CODE_SCENE_NAMES,
  showCodeScene,
  showNextPage,
  useSampleSceneStore,
} from '../browser/sampleCamera/sampleSceneStore';

export function SceneSection() {
  const { isInstalled, codeIndex, isCodeInView } = useSampleSceneStore();
  if (!isInstalled) return null;
  return (
    <PanelSection title="Sample camera">
      {CODE_SCENE_NAMES.map((name, index) => (
        <Chip
          key={name}
          label={name}
          isSelected={isCodeInView && index === codeIndex}
          onPress={() => showCodeScene(index)}
        />
      ))}
      <Chip icon="file-text" label="Next page" onPress={showNextPage} />
    </PanelSection>
  );
}
