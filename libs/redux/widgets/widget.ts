import type { Theme } from '../../common/constants/appearance';
import type { RecordRef } from '../../common/records/catalogue';
import {
  SHARED_STORE_VERSION,
  type WidgetLook,
} from '../../common/types/sharedStore';
import type { Wording } from '../../localization/wording';
import { PALETTES } from '../../styles/palettes';
import type { Thunk } from '../types';

export interface Widget {
  name: string;
  /** What it is made from, beside the language and the theme. */
  records: RecordRef[];
  publish(wording: Wording, theme: Theme): Thunk;
}

export function snapshotHead(
  { language, rtl }: Wording,
  theme: Theme,
): { version: number; look: WidgetLook } {
  const { card, text, muted, accent, hero, onHero } = PALETTES[theme];
  return {
    version: SHARED_STORE_VERSION,
    look: {
      language,
      rtl,
      background: card,
      text,
      muted,
      accent,
      hero,
      onHero,
    },
  };
}
