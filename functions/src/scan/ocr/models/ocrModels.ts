import type { GreyImage } from '../image/greyImage';
import type { Lexicon } from '../recognition/correctSpelling';

/** Runs a network on one image and returns its output, flattened. */
export type Network = (image: GreyImage) => Promise<Float32Array>;

/** A base is a character that takes horizontal space; vowels and tones are marks above or below it. */
export interface ThaiAlphabet {
  bases: string[];
  vowels: string[];
  tones: string[];
}

/** A frame is a narrow vertical slice of a line. In each alphabet, '' means no character. */
export interface OcrModels {
  /** Outputs a text probability for each pixel. */
  detector: Network;
  /** Outputs the probabilities of `latinAlphabet` for each frame. */
  latinRecognizer: Network;
  latinAlphabet: string[];
  /** Outputs the probabilities of the bases, vowels and tones for each frame. */
  thaiRecognizer: Network;
  thaiAlphabet: ThaiAlphabet;
  thaiLexicon: Lexicon;
}
