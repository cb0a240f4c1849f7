import type { DayEntry, EntryTexts } from '../../common/records/journal';
import { timestamp } from '../../common/time/timestamps';
import type { Instant } from '../../common/types/time';

const hasText = (text: string): boolean => text.trim() !== '';

export const textsOf = (entry: DayEntry | null): EntryTexts => ({
  intention: entry?.intention ?? '',
  reflection: entry?.reflection ?? '',
  gratitude: entry?.gratitude ?? [],
});

/** The entry after an edit, or null once nothing is written in it. */
export function editedEntry(
  entry: DayEntry | null,
  { intention, reflection, gratitude }: EntryTexts,
  now: Instant,
): DayEntry | null {
  if (![intention, reflection, ...gratitude].some(hasText)) {
    return null;
  }
  return {
    intention,
    reflection,
    gratitude: gratitude.filter(hasText),
    createdAt: entry?.createdAt ?? timestamp(now),
    updatedAt: timestamp(now),
  };
}
