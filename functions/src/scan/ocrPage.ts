/** The output of OCR and the input of the parser. */
import type { PhotoRotation } from '../../../src/domain/records/bill';

/**
 * One run of text. Coordinates are pixels in the upright image. A tilted box is
 * levelled about its centre, so `bottom - top` is always the height of the text.
 */
export interface TextBox {
  text: string;
  /** Less likely readings, best first. Each differs in one digit or adds a decimal separator. */
  alternatives?: string[];
  /** From 0 to 1. */
  confidence: number;
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** One printed line, with its boxes from left to right. */
export interface TextRow {
  boxes: TextBox[];
}

export interface OcrPage {
  /** The size of the upright image in pixels. */
  width: number;
  height: number;
  rotation: PhotoRotation;
  /** From top to bottom. */
  rows: TextRow[];
}
