/** On curled paper, row grouping can pair a run of prices with the labels one line off. */
import { createLine, getLastBox, type Line } from './lines';

/** The indexes of consecutive lines that end in a price. */
type Run = number[];

/** Bounds the number of searches for one receipt. */
const MAX_RUN_COUNT = 4;
const PRICE_BOX = /^\D{0,4}\d[\d., ]+\D{0,3}$/;

/** Lists copies of `lines` with every run of prices, or a single run, moved down or up a line. */
export function listShiftedLines(lines: Line[]): Line[][] {
  return [1, -1].flatMap(step => {
    const runs = findRuns(lines, step).slice(0, MAX_RUN_COUNT);
    const selections = runs.length > 1 ? [runs.flat(), ...runs] : runs;
    return selections.map(indexes => movePrices(lines, new Set(indexes), step));
  });
}

/** Finds the runs whose next line in the direction of `step` has a label and no price. */
function findRuns(lines: Line[], step: number): Run[] {
  const hasPrice = lines.map(line => PRICE_BOX.test(getLastBox(line).text));
  return lines
    .map((_, vacantIndex) => {
      const run: Run = [];
      for (
        let index = vacantIndex - step;
        !hasPrice[vacantIndex] && hasPrice[index];
        index -= step
      ) {
        run.push(index);
        // A price without a label is where the offset began.
        if (lines[index].boxes.length === 1) {
          break;
        }
      }
      return run;
    })
    .filter(run => run.length > 1);
}

function movePrices(lines: Line[], indexes: Set<number>, step: number): Line[] {
  return lines
    .map(({ boxes }, index) => [
      ...(indexes.has(index) ? boxes.slice(0, -1) : boxes),
      ...(indexes.has(index - step) ? [getLastBox(lines[index - step])] : []),
    ])
    .filter(boxes => boxes.length > 0)
    .map(createLine);
}
