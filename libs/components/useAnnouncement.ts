import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say this when it appears or changes. iOS has no live regions. */
export function useAnnouncement(text: string | false): void {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}

/** The same, but silent about the text that it starts with. */
export function useChangeAnnouncement(text: string): void {
  const [first, setFirst] = useState<string | null>(text);
  if (first !== null && first !== text) {
    setFirst(null);
  }
  useAnnouncement(first === null && text);
}
