import type { ReactNode } from 'react';
import { Copy } from '../../../libs/components';
import type { VerseRange } from '../../../libs/content/quran/verses';
import { useWording } from '../../../libs/localization/WordingScope';
import { citation } from './citation';

export function VerseSource({ range }: { range: VerseRange }): ReactNode {
  return (
    <Copy variant="caption" tone="muted">
      {citation(range, useWording())}
    </Copy>
  );
}
