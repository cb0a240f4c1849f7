import { useState } from 'react';
import type {
  DayEntry,
  EntryTexts,
} from '../../../libs/common/records/journal';
import type { DateKey } from '../../../libs/common/types/time';
import { editedEntry, textsOf } from '../../../libs/core/rules/entries';
import { sameJson } from '../../../libs/core/rules/sameJson';
import { writeEntry } from '../../../libs/redux/actions/journal';
import { useAppDispatch } from '../../../libs/redux/hooks/useStore';

/**
 * The texts as typed, blank lines included. Each edit is saved as it is made.
 * If the entry changes from elsewhere, as from another tab, the draft gives way.
 */
export function useDraft(
  date: DateKey,
  entry: DayEntry | null,
): [EntryTexts, (change: Partial<EntryTexts>) => void] {
  const dispatch = useAppDispatch();
  const saved = textsOf(entry);
  const [typed, setTyped] = useState(saved);
  const draft = sameJson(textsOf(editedEntry(null, typed, 0)), saved)
    ? typed
    : saved;

  function edit(change: Partial<EntryTexts>): void {
    const next = { ...draft, ...change };
    setTyped(next);
    dispatch(writeEntry(date, next));
  }

  return [draft, edit];
}
