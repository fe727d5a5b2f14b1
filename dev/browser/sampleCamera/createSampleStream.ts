import { drawCodeScene, renderCode, SAMPLE_CODES } from './drawCodeScene';
import { drawDesk, SCENE_SIZE, type SceneContext } from './drawDesk';
import { drawPageScene } from './drawPageScene';
import { CODE_SCENE_NAMES, useSampleSceneStore } from './sampleSceneStore';

const FRAME_INTERVAL_MS = 100;
const PAGE_SCENE_SCALE = 2;

function drawEmptyDesk(context: SceneContext): void {
  drawDesk(context);
  Object.assign(context, {
    fillStyle: 'rgba(255, 255, 255, 0.85)',
    font: '22px Archivo-600, sans-serif',
    textAlign: 'center',
  });
  context.fillText('Tap for the next code', SCENE_SIZE.width / 2, SCENE_SIZE.height / 2);
}

async function drawCurrentScene(context: SceneContext, showsPages: boolean): Promise<void> {
  const scene = useSampleSceneStore.getState();
  if (showsPages) return drawPageScene(context, scene.pageNumber);
  if (!scene.isCodeInView) return drawEmptyDesk(context);
  const codeImage = await renderCode(SAMPLE_CODES[CODE_SCENE_NAMES[scene.codeIndex]]);
  if (scene === useSampleSceneStore.getState()) drawCodeScene(context, codeImage);
}

export function createSampleStream(showsPages: boolean): MediaStream {
  const scale = showsPages ? PAGE_SCENE_SCALE : 1;
  const size = { width: SCENE_SIZE.width * scale, height: SCENE_SIZE.height * scale };
  const canvas = Object.assign(document.createElement('canvas'), size);
  const context = canvas.getContext('2d')!;
  const stream = canvas.captureStream();
  const [track] = stream.getVideoTracks();
  // expo-camera mirrors a track that does not report a rear camera.
  track.getSettings = () => ({ ...size, deviceId: 'sample', facingMode: 'environment' });

  const redrawScene = () => void drawCurrentScene(context, showsPages);
  const unsubscribe = useSampleSceneStore.subscribe(redrawScene);
  drawDesk(context);
  redrawScene();
  const timer = setInterval(() => {
    // A canvas track emits a frame only after a drawing call.
    if (track.readyState === 'live') return context.fillRect(0, 0, 0.1, 0.1);
    clearInterval(timer);
    unsubscribe();
  }, FRAME_INTERVAL_MS);
  return stream;
}
