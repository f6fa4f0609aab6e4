/** Stock tesseract.js with its default Thai and English data, as a source of rows for the parser. */
import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { createWorker, OEM, type Line, type Worker } from 'tesseract.js';
import type {
  OcrPage,
  TextBox,
  TextRow,
} from '../../functions/src/scan/ocrPage';

const LANGUAGES = ['tha', 'eng'];

export async function createTesseractWorker(): Promise<Worker> {
  // tesseract.js takes one `langPath`, but each language is a package of its own.
  const langPath = await mkdtemp(path.join(os.tmpdir(), 'salueng-tessdata-'));
  try {
    for (const language of LANGUAGES) {
      const name = `${language}.traineddata.gz`;
      await copyFile(
        require.resolve(
          `@tesseract.js-data/${language}/4.0.0_best_int/${name}`,
        ),
        path.join(langPath, name),
      );
    }
    return await createWorker(LANGUAGES, OEM.LSTM_ONLY, {
      langPath,
      cacheMethod: 'none',
    });
  } finally {
    await rm(langPath, { recursive: true });
  }
}

/** Joins words less than a line height apart, as the parser expects of a box. */
function toTextRow(line: Line): TextRow {
  const { y0: top, y1: bottom } = line.bbox;
  const boxes: TextBox[] = [];
  for (const { text, bbox } of line.words) {
    const previous = boxes.at(-1);
    if (previous && bbox.x0 - previous.right < bottom - top) {
      // Tesseract reports each Thai letter as a word.
      const isThai = /[ก-๛]$/.test(previous.text) && /^[ก-๛]/.test(text);
      previous.text += isThai ? text : ` ${text}`;
      previous.right = bbox.x1;
    } else {
      const confidence = line.confidence / 100;
      boxes.push({
        text,
        confidence,
        left: bbox.x0,
        right: bbox.x1,
        top,
        bottom,
      });
    }
  }
  return { boxes };
}

export async function readPageWithTesseract(
  worker: Worker,
  image: Buffer,
): Promise<OcrPage> {
  const { data } = await worker.recognize(image, {}, { blocks: true });
  const { width, height } = await sharp(image).metadata();
  const rows = (data.blocks ?? [])
    .flatMap(block => block.paragraphs)
    .flatMap(paragraph => paragraph.lines)
    .map(toTextRow);
  return { width, height, rotation: 0, rows };
}
