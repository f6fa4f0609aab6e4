import type { PhotoRotation } from '../../../../src/domain/records/bill';
import type { GreyImage } from './greyImage';
import type { OcrModels } from './models/ocrModels';
import type { OrientedBox } from './orientedBox';
import { readThai } from './readThai';
import { computeMean } from './statistics';

const SAMPLE_COUNT = 6;
const MAX_SAMPLE_ASPECT_RATIO = 6;
const UPRIGHT_CONFIDENCE = 0.93;

export async function findRotation(
  models: OcrModels,
  image: GreyImage,
  boxes: OrientedBox[],
): Promise<PhotoRotation> {
  const wide = boxes.filter(box => box.width > 2 * box.height);
  const tall = boxes
    .filter(box => box.height > 2 * box.width)
    .map(box => ({
      ...box,
      width: box.height,
      height: box.width,
      angle: box.angle - Math.PI / 2,
    }));
  const isSideways = tall.length > wide.length;
  const samples = (isSideways ? tall : wide)
    .toSorted((a, b) => b.width - a.width)
    .slice(0, SAMPLE_COUNT);

  async function measureConfidence(turn: number): Promise<number> {
    const readings = await Promise.all(
      samples.map(box =>
        readThai(models, image, {
          ...box,
          width: Math.min(box.width, MAX_SAMPLE_ASPECT_RATIO * box.height),
          angle: box.angle + turn,
        }),
      ),
    );
    return computeMean(readings.map(reading => reading.confidence));
  }

  const confidence = await measureConfidence(0);
  const isInverted =
    confidence < UPRIGHT_CONFIDENCE &&
    (await measureConfidence(Math.PI)) > confidence;
  if (isSideways) {
    return isInverted ? 270 : 90;
  }
  return isInverted ? 180 : 0;
}
