import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import type { BillDraft } from '../../domain/draft/billDraft';
import { selectActiveDraft } from '../../store/editor/editorSelectors';
import { useAppSelector } from '../../store/hooks';

/**
 * Returns the draft that was active when the screen opened. Once that draft is
 * closed it returns the last version, which the screen displays as it animates out.
 */
export function useActiveDraft(): BillDraft | null {
  const isFocused = useIsFocused();
  // A covered screen treats every version as equal, so a tap on Split does not render Review.
  const activeDraft = useAppSelector(
    selectActiveDraft,
    (previous, next) => !isFocused || previous === next,
  );
  const [draft, setDraft] = useState(activeDraft);
  if (activeDraft !== draft && activeDraft?.id === draft?.id) {
    setDraft(activeDraft);
  }
  return draft;
}
