import { useState, type Dispatch, type SetStateAction } from 'react';

interface DraftState<Draft> {
  draft: Draft;
  setDraft: Dispatch<SetStateAction<Draft>>;
  /** Whether `draft` differs, as JSON, from its initial value. */
  hasChanges: boolean;
}

/** The state of a form that asks before its changes are discarded. `initialValue` is as for `useState`. */
export function useDraft<Draft>(initialValue: Draft | (() => Draft)): DraftState<Draft> {
  const [initialDraft] = useState(initialValue);
  const [draft, setDraft] = useState(initialDraft);
  return { draft, setDraft, hasChanges: JSON.stringify(draft) !== JSON.stringify(initialDraft) };
}
