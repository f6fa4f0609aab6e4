import { classifyLabel } from '../labels/classifyLabel';
import { createLine, type Line } from './lines';

const ENDS_WITH_AMOUNT = /\d[.,]\d\d$/;

/** Divides `GST: 0.29  PST: 0.46` into one line for each label, since a row has one price. */
export function splitLabelledAmounts(line: Line): Line[] {
  const splitIndex =
    line.boxes.findIndex(({ text }) => ENDS_WITH_AMOUNT.test(text)) + 1;
  if (splitIndex === 0 || splitIndex === line.boxes.length) {
    return [line];
  }
  const first = createLine(line.boxes.slice(0, splitIndex));
  const rest = createLine(line.boxes.slice(splitIndex));
  return [rest, first].every(isSummaryAmount)
    ? [first, ...splitLabelledAmounts(rest)]
    : [line];
}

function isSummaryAmount({ text }: Line): boolean {
  return (
    /^\p{L}{2}/u.test(text) &&
    ENDS_WITH_AMOUNT.test(text) &&
    classifyLabel(text).every(kind =>
      ['subtotal', 'discount', 'serviceCharge', 'tax', 'total'].includes(kind),
    )
  );
}
