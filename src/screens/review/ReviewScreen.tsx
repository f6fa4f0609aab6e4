import type { ReactNode } from 'react';
import { useActiveDraft } from '../shared/useActiveDraft';
import { ReviewForm } from './ReviewForm';

/** The first step of a scanned bill, a manual bill and an edit of a saved bill. */
export function ReviewScreen(): ReactNode {
  const draft = useActiveDraft();
  return draft && <ReviewForm draft={draft} />;
}
