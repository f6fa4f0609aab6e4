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
  /** Ids, counts, loyalty points, savings summaries and suggested tips. */
  | 'note'
  /** A column heading. */
  | 'heading';

export type LabelKind =
  | TermKind
  /** Text that the vocabulary does not explain: an item's name, or a misread label. */
  | 'name'
  /** No text, apart from units and currency marks. */
  | 'blank'
  /** A price with a minus sign or parentheses. */
  | 'negative';

/** Comma-separated terms for each kind. A `filler` accompanies labels and has no meaning itself. */
export type Vocabulary = Partial<Record<TermKind | 'filler', string>>;
