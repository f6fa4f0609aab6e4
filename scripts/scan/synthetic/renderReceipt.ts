import path from 'node:path';
import sharp from 'sharp';

/** Centred text, left and right columns, or `RULE`. */
export type ReceiptLine = string | [left: string, right: string];

export const RULE = '---';

interface PrintStyle {
  inkColor?: string;
  paperColor?: string;
  /** Anuphan is proportional, and also supplies the Thai letters. */
  fontFamily?: 'Spline Sans Mono' | 'Anuphan';
}

const FONT_DIRECTORY = path.join(__dirname, '../../../assets/fonts');
const FONT_FILES = ['SplineSansMono-Medium.ttf', 'Anuphan-Regular.ttf'];
/** In pixels. */
const PAPER_WIDTH = 640;
const MARGIN = 48;
const FONT_SIZE = 28;
const LINE_HEIGHT = 44;

/** SVG text can use a font file only after sharp has drawn with it once. */
async function registerFonts(): Promise<void> {
  for (const file of FONT_FILES) {
    const fontfile = path.join(FONT_DIRECTORY, file);
    await sharp({ text: { text: 'a', fontfile } }).toBuffer();
  }
}

function drawText(text: string, x: number, y: number, anchor: string): string {
  return `<text x="${x}" y="${y}" dy="0.35em" text-anchor="${anchor}" stroke="none"><![CDATA[${text}]]></text>`;
}

function drawLine(line: ReceiptLine, lineIndex: number): string {
  const y = MARGIN + (lineIndex + 0.5) * LINE_HEIGHT;
  const right = PAPER_WIDTH - MARGIN;
  if (line === RULE) {
    return `<path d="M${MARGIN} ${y}H${right}" stroke-width="2" stroke-dasharray="11 6"/>`;
  }
  return typeof line === 'string'
    ? drawText(line, PAPER_WIDTH / 2, y, 'middle')
    : drawText(line[0], MARGIN, y, 'start') +
        drawText(line[1], right, y, 'end');
}

/** Returns a flat, clean PNG of `lines`, like a scan or a screenshot. */
export async function renderReceipt(
  lines: ReceiptLine[],
  {
    inkColor = '#26262b',
    paperColor = '#fbfaf5',
    fontFamily = 'Spline Sans Mono',
  }: PrintStyle = {},
): Promise<Buffer> {
  await registerFonts();
  const height = 2 * MARGIN + lines.length * LINE_HEIGHT;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PAPER_WIDTH}" height="${height}" xml:space="preserve">
    <rect width="100%" height="100%" fill="${paperColor}"/>
    <g fill="${inkColor}" stroke="${inkColor}" font-family="${fontFamily}, Anuphan" font-size="${FONT_SIZE}">
      ${lines.map(drawLine).join('')}
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
