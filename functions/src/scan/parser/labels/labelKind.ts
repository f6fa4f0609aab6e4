/** The meanings that the vocabulary gives to a label. */
export type TermKind =
  | 'subtotal'
  | 'total'
  /** The amount on which tax is computed. */
  | 'taxBase'
  | 'tax'
  /** Also a gratuity or a delivery fee. */
  | 'serviceCharge'
  | 'discount'
  | 'rounding'
  | 'payment'
  | 'change'
  /** An amount that other rows may already contain: a group subtotal, unit price or modifier. */
  | 'breakdown'
  /** Ids, counts, loyalty points and savings summaries. */
  | 'note'
  /** The start of a table of suggested tips. */
  | 'tipGuide'
  /** A column heading. */
  | 'heading'
  /** An item's name. Also any text that no term explains, which may be a misread label. */
  | 'name';

export type LabelKind =
  | TermKind
  /** No text, apart from units and currency marks. */
  | 'blank'
  /** A price with a minus sign or parentheses. */
  | 'negative'
  /** A row with a percentage. */
  | 'percentage'
  /** A price that equals the sum of the rows directly above or below it. */
  | 'groupSum'
  /** A row under an item, whose price that item may already contain. */
  | 'modifier'
  /** A row between the summaries of two seats. */
  | 'seatItem'
  /** A row whose position and size suit sales tax, although its label does not. */
  | 'unreadTax'
  /** A price to the left of the price column, such as a unit price under a name. */
  | 'outsideColumn';

/** Comma-separated terms for each kind. A `filler` accompanies labels and has no meaning itself. */
export type Vocabulary = Partial<Record<TermKind | 'filler', string>>;
