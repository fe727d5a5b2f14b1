/** Scenes are drawn in these units and scaled to their canvas. */
export const SCENE_SIZE = { width: 900, height: 1200 };

export type SceneContext = CanvasRenderingContext2D | OffscreenCanvasRenderingContext2D;

const PLANK_WIDTH = 150;
const PLANK_COLORS = ['#6b523d', '#624a36', '#705741', '#5d4634'];

/** Sets the scene's coordinate system on `context` and draws a wooden desk. */
export function drawDesk(context: SceneContext): void {
  const { width, height } = SCENE_SIZE;
  context.setTransform(context.canvas.width / width, 0, 0, context.canvas.height / height, 0, 0);
  context.save();
  context.rotate(0.08);
  for (let index = 0; index < 8; index++) {
    context.fillStyle = PLANK_COLORS[index % PLANK_COLORS.length];
    context.fillRect(index * PLANK_WIDTH - 1, -100, PLANK_WIDTH + 1, height + 200);
    context.fillStyle = 'rgba(30, 18, 8, 0.35)';
    context.fillRect(index * PLANK_WIDTH, -100, 3, height + 200);
  }
  context.restore();
  const vignette = context.createRadialGradient(width / 2, height * 0.45, 150, width / 2, height * 0.45, 850);
  vignette.addColorStop(0, 'rgba(0, 0, 0, 0)');
  vignette.addColorStop(1, 'rgba(0, 0, 0, 0.6)');
  context.fillStyle = vignette;
  context.fillRect(0, 0, width, height);
}

/** Draws a sheet of paper with a shadow, and calls `drawContent` with the origin at its top-left corner. */
export function drawPaper(
  context: SceneContext,
  { width, height, centerY, angle }: { width: number; height: number; centerY: number; angle: number },
  drawContent: () => void,
): void {
  context.save();
  context.translate(SCENE_SIZE.width / 2, centerY);
  context.rotate(angle);
  context.translate(-width / 2, -height / 2);
  Object.assign(context, {
    fillStyle: '#ece9e1',
    shadowColor: 'rgba(0, 0, 0, 0.4)',
    shadowBlur: 30,
    shadowOffsetY: 10,
  });
  context.fillRect(0, 0, width, height);
  context.shadowColor = 'transparent';
  context.globalCompositeOperation = 'multiply';
  drawContent();
  context.restore();
}
