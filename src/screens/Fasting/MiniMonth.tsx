import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { FAST_TYPES } from '../../../libs/common/constants/fasting';
import { weeksOfMonth } from '../../../libs/common/time/dates';
import type { DateKey, MonthKey } from '../../../libs/common/types/time';
import { RAMADAN } from '../../../libs/core/rules/hijri';
import type { ShownFasts } from '../../../libs/core/rules/makeUpBalance';
import { useWording } from '../../../libs/localization/WordingScope';
import { useAppSelector } from '../../../libs/redux/hooks/useStore';
import { selectHijri } from '../../../libs/redux/selectors/times';
import { usePalette } from '../../../libs/styles/PaletteScope';
import { FAST_LOOKS, type Shape } from './fastLooks';

const CELL = 10;

/** Each drawn from the centre of its cell. */
const OUTLINES: Record<Shape | 'cell' | 'dot', string> = {
  cell: 'm-5-5h10v10h-10z',
  dot: 'm-1.5 0a1.5 1.5 0 1 0 3 0a1.5 1.5 0 1 0-3 0',
  circle: 'm-3.5 0a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0-7 0',
  rhombus: 'm0-4l4 4l-4 4l-4-4z',
  square: 'm-3-3h6v6h-6z',
  triangle: 'm0-3.5l3.8 6.6h-7.6z',
};

export function MiniMonth({
  month,
  fasts,
}: {
  month: MonthKey;
  fasts: ShownFasts;
}): ReactNode {
  const { rtl, firstWeekday } = useWording();
  const palette = usePalette();
  const hijri = useAppSelector(selectHijri);
  const cells = weeksOfMonth(month, firstWeekday).flatMap((week, row) =>
    week.flatMap((date, column) => {
      const x = ((rtl ? 6 - column : column) + 0.5) * CELL;
      return date ? [{ date, at: `M${x} ${(row + 0.5) * CELL}` }] : [];
    }),
  );
  const inRamadan = (date: DateKey): boolean =>
    hijri.dateOf(date).month === RAMADAN;

  // One path for each kind of day, so a year is a few dozen shapes and not 365.
  const trace = (outline: string, test: (date: DateKey) => boolean): string =>
    cells.map(({ date, at }) => (test(date) ? at + outline : '')).join('');

  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${7 * CELL} ${6 * CELL}`}>
      <Path d={trace(OUTLINES.cell, inRamadan)} fill={palette.goldTint} />
      <Path
        d={trace(OUTLINES.dot, date => !fasts[date])}
        fill={palette.outline}
        opacity={0.4}
      />
      {FAST_TYPES.flatMap(type =>
        [true, false].map(kept => {
          const { hue, shape } = FAST_LOOKS[type];
          const d = trace(
            OUTLINES[shape],
            date =>
              fasts[date]?.type === type &&
              (fasts[date].status === 'kept') === kept,
          );
          return (
            d !== '' && (
              <Path
                key={`${type}-${kept}`}
                d={d}
                fill={kept ? palette[hue] : 'none'}
                stroke={palette[hue]}
                strokeLinejoin="round"
              />
            )
          );
        }),
      )}
    </Svg>
  );
}
