import { getHomography, invertMatrix } from '@/imaging/page/homography';

// A scene is a function from normalised coordinates to an [r, g, b] colour.

// Jest resolves globals slowly, and this one is needed for every pixel.
const { imul } = Math;

const PAPER = [232, 230, 226];
const INK = [50, 50, 56];

export function createQuad(...coordinates) {
  return coordinates.map(([x, y]) => ({ x, y }));
}

export const TILTED_PAGE = createQuad([0.24, 0.16], [0.8, 0.2], [0.87, 0.84], [0.12, 0.8]);

/** Returns a repeatable value in 0..1 for the grid cell that holds (x, y). */
function hashCell(x, y) {
  const hash = imul(x | 0, 374761393) ^ imul(y | 0, 668265263);
  return (imul(hash ^ (hash >>> 13), 1274126177) >>> 0) / 2 ** 32;
}

function scaleColour([red, green, blue], factor) {
  return [red * factor, green * factor, blue * factor];
}

export const BACKGROUNDS = {
  'dark desk': () => [52, 48, 46],
  'light desk': (x) => scaleColour([222, 220, 215], 1 - 0.03 * x),
  'wooden planks': (x, y) =>
    (x * 4.3 + y * 0.4) % 1 < 0.03
      ? [70, 45, 25]
      : scaleColour([165, 115, 65], 0.85 + 0.2 * hashCell(x * 130 + y * 12, 1)),
  carpet: (x, y) => scaleColour([150, 135, 110], 0.6 + 0.6 * hashCell(x * 150, y * 200)),
  tiles: (x, y) =>
    (x * 6 + y) % 1 < 0.06 || (y * 8 - x * 0.75 + 1) % 1 < 0.06 ? [80, 80, 80] : [160, 165, 170],
  stripes: (x, y) => ((x * 11 + y * 9) % 1 < 0.5 ? [120, 30, 60] : [190, 170, 150]),
};

export function drawText(x, y) {
  const isInLine = x > 0.1 && x < 0.9 && y > 0.08 && y < 0.92 && (y * 30) % 1 < 0.4;
  return isInLine && hashCell(x * 120, y * 150) < 0.5 ? INK : PAPER;
}

export function drawTextAndTable(x, y) {
  if (x < 0.1 || x > 0.9 || y < 0.27 || y > 0.73) return drawText(x, y);
  if (y < 0.32 || y > 0.685) return PAPER;
  return (x - 0.1) % 0.265 < 0.005 || (y - 0.32) % 0.06 < 0.005 ? INK : PAPER;
}

export function drawTextAndPicture(x, y) {
  return x > 0.1 && x < 0.9 && y > 0.25 && y < 0.65
    ? scaleColour([40, 80, 130], 0.6 + hashCell(x * 12, y * 24))
    : drawText(x, y);
}

/** Places a page on `background`. `drawPage` takes page coordinates, and returns null where it is transparent. */
export function addPage(background, corners, drawPage = drawText) {
  const matrix = invertMatrix(getHomography(corners));
  return (x, y) => {
    const depth = matrix[6] * x + matrix[7] * y + matrix[8];
    const pageX = (matrix[0] * x + matrix[1] * y + matrix[2]) / depth;
    const pageY = (matrix[3] * x + matrix[4] * y + matrix[5]) / depth;
    return (pageX >= 0 && pageX < 1 && pageY >= 0 && pageY < 1 && drawPage(pageX, pageY)) || background(x, y);
  };
}

export function addShadow(scene) {
  return (x, y) => (x + y > 1.1 ? scaleColour(scene(x, y), 0.5) : scene(x, y));
}

export function addFinger(scene) {
  return (x, y) => ((x / 0.26) ** 2 + ((y - 0.55) / 0.06) ** 2 < 1 ? [205, 150, 125] : scene(x, y));
}

export function darkenScene(scene) {
  return (x, y) => scaleColour(scene(x, y), 0.2);
}

/** Renders `scene` with sensor noise as a `PixelImage`. */
export function renderScene(scene, width, height, channelCount) {
  const data = new Uint8Array(width * height * channelCount).fill(255);
  for (let y = 0, index = 0; y < height; y++) {
    for (let x = 0; x < width; x++, index += channelCount) {
      const colour = scene((x + 0.5) / width, (y + 0.5) / height);
      const noise = 6 * hashCell(x, y);
      if (channelCount === 1) data[index] = 0.299 * colour[0] + 0.587 * colour[1] + 0.114 * colour[2] + noise;
      else for (let channel = 0; channel < 3; channel++) data[index + channel] = colour[channel] + noise;
    }
  }
  return { data, width, height, channelCount };
}
