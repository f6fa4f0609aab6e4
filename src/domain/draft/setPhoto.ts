import type { BillDraft } from './billDraft';

/** Also clears the rotation and the bounding boxes, which describe the previous photo. */
export function setPhoto(draft: BillDraft, photoKey: string | null): BillDraft {
  return {
    ...draft,
    photoKey,
    photoRotation: 0,
    items: draft.items.map(item => ({ ...item, boundingBox: null })),
  };
}
