import { useState } from 'react';
import type { BillDraft } from '../../domain/draft/billDraft';
import { selectActiveDraft } from '../../store/editor/editorSelectors';
import { useAppSelector } from '../../store/hooks';

/**
 * Returns the draft that was active when the screen opened. Once that draft is
 * closed it returns the last version, which the screen displays as it animates out.
 */
export function useActiveDraft(): BillDraft | null {
  const activeDraft = useAppSelector(selectActiveDraft);
  const [draft, setDraft] = useState(activeDraft);
  if (activeDraft !== draft && activeDraft?.id === draft?.id) {
    setDraft(activeDraft);
  }
  return draft;
}
