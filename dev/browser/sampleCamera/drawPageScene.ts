import { drawDesk, drawPaper, type SceneContext } from './drawDesk';

const PAGE_SIZE = { width: 520, height: 735 };
const MARGIN = 50;
const LINE_HEIGHT = 19;

const PARAGRAPHS = [
  'The tenancy begins on the first day of the month and continues until either party ends it in writing, with three months’ notice.',
  'Rent is due in advance by the third working day of each month. It includes water, heating and the use of the shared garden and bicycle store.',
  'The deposit equals two months’ rent. It is held in a separate account and returned within thirty days after the keys are handed back.',
  'Small repairs are reported to the caretaker. Changes to walls, floors or fittings need written consent before any work begins.',
  'Quiet hours are from ten in the evening until seven in the morning. Stairways and exits are kept clear at all times.',
  'Both parties have inspected the rooms together and recorded the meter readings on the attached sheet.',
];

function wrapText(context: SceneContext, text: string): string[] {
  const lines = [''];
  for (const word of text.split(' ')) {
    const extendedLine = `${lines[lines.length - 1]}${word} `;
    if (context.measureText(extendedLine).width > PAGE_SIZE.width - 2 * MARGIN) lines.push(`${word} `);
    else lines[lines.length - 1] = extendedLine;
  }
  return lines;
}

/** Draws page `pageNumber` of a sample document on a desk. The canvas of `context` must be 3:4. */
export function drawPageScene(context: SceneContext, pageNumber: number, title = 'Rental agreement'): void {
  drawDesk(context);
  drawPaper(context, { ...PAGE_SIZE, centerY: 610, angle: pageNumber % 2 === 0 ? 0.05 : -0.04 }, () => {
    Object.assign(context, { fillStyle: '#22262e', font: '28px Archivo-800, sans-serif' });
    context.fillText(title, MARGIN, 84);
    let y = 110;
    for (let index = 0; index < 6 - (pageNumber % 3); index++) {
      context.font = '14px Archivo-700, sans-serif';
      context.fillText(`Section ${pageNumber}.${index + 1}`, MARGIN, (y += 1.6 * LINE_HEIGHT));
      context.font = '13px Archivo-500, sans-serif';
      for (const line of wrapText(context, PARAGRAPHS[(pageNumber + index - 1) % PARAGRAPHS.length])) {
        context.fillText(line, MARGIN, (y += LINE_HEIGHT));
      }
    }
    context.fillText(`Page ${pageNumber}`, MARGIN, PAGE_SIZE.height - 40);
    Object.assign(context, {
      fillStyle: '#2e6fea',
      strokeStyle: '#2e6fea',
      lineWidth: 3,
      textAlign: 'center',
      font: '15px Archivo-800, sans-serif',
    });
    context.beginPath();
    context.arc(410, 660, 42, 0, 2 * Math.PI);
    context.stroke();
    context.fillText('SAMPLE', 410, 665);
    const shadow = context.createLinearGradient(100, 200, PAGE_SIZE.width, PAGE_SIZE.height);
    shadow.addColorStop(0, '#ffffff');
    shadow.addColorStop(1, '#c4c0ba');
    context.fillStyle = shadow;
    context.fillRect(0, 0, PAGE_SIZE.width, PAGE_SIZE.height);
  });
}
