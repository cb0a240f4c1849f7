import type { ReactNode } from 'react';
import { dateParts } from '../common/time/dates';
import type { DateKey } from '../common/types/time';
import { useWording } from '../localization/WordingScope';
import { Copy, type Tone } from './Copy';

export function DayNumber({
  date,
  tone,
}: {
  date: DateKey;
  tone: Tone;
}): ReactNode {
  return (
    <Copy variant="fixed" tone={tone} align="center">
      {useWording().format.number(dateParts(date).day)}
    </Copy>
  );
}
