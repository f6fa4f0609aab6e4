import { SAMPLE_PHOTO_KEY } from '../../dev/demoData/recentBills';
import english from '../../dev/receipts/english.json';
import thai from '../../dev/receipts/thai.json';
import type { BillDraft } from '../../src/domain/draft/billDraft';
import { createDraftFromScan } from '../../src/domain/draft/createDraft';
import { setLineTotal, upsertItem } from '../../src/domain/draft/itemEdits';
import type { Language } from '../../src/domain/language';

/** The sample receipts, with the position of their item rows as fractions of the photo. */
const SAMPLES = {
  en: {
    ...english,
    includedTax: 0,
    quantities: [1, 2, 1, 3, 1],
    firstRowY: 0.271,
  },
  th: {
    ...thai,
    includedTax: 4200,
    quantities: [2, 1, 1, 1, 3, 3],
    firstRowY: 0.296,
  },
};
const ROW_BOX = { x: 0.18, width: 0.64, height: 0.043 };
const ROW_PITCH = 0.041;

/** The draft that a scan of the sample receipt in `language` gives. */
export function buildScannedDraft(
  language: Language,
  fields: Partial<BillDraft> = {},
): BillDraft {
  const { quantities, firstRowY, ...receipt } = SAMPLES[language];
  const items = receipt.items.map((item, index) => ({
    ...item,
    quantity: quantities[index],
    unitPrice: item.lineTotal / quantities[index],
    needsReview: false,
    boundingBox: { ...ROW_BOX, y: firstRowY + index * ROW_PITCH },
  }));
  return {
    ...createDraftFromScan(
      { ...receipt, items, photoRotation: 0 },
      receipt.date,
    ),
    photoKey: SAMPLE_PHOTO_KEY,
    ...fields,
  };
}

/** Like `buildScannedDraft`, with the third price misread. */
export function buildMisreadDraft(language: Language): BillDraft {
  const draft = buildScannedDraft(language);
  const item = setLineTotal(draft.items[2], '30.00', draft.currency);
  return upsertItem(draft, { ...item, needsReview: true });
}
