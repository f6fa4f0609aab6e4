import type { ReactNode } from 'react';
import { useActiveDraft } from '../shared/useActiveDraft';
import { SplitForm } from './SplitForm';

/** The second step of a bill: who shares it, who paid, and Save. */
export function SplitScreen(): ReactNode {
  const draft = useActiveDraft();
  return draft && <SplitForm storedDraft={draft} />;
}
