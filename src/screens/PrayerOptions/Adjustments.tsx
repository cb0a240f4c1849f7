import type { ReactNode } from 'react';
import {
  MAX_ELEVATION_M,
  MAX_OFFSET_MINUTES,
} from '../../../libs/common/constants/calculation';
import {
  DAY_TIMES,
  type DayTime,
} from '../../../libs/common/constants/prayers';
import { RowGroup, SliderRow } from '../../../libs/components';
import { useWording } from '../../../libs/localization/WordingScope';
import {
  useTodayUnder,
  type CalculationProps,
} from '../../sections/calculation/useTodayUnder';

export function Adjustments(props: CalculationProps): ReactNode {
  const { calculation, onChange } = props;
  const { t, format } = useWording();
  const todayUnder = useTodayUnder(props);

  function renderOffset(name: DayTime): ReactNode {
    const withOffset = (minutes: number) => ({
      offsets: { ...calculation.offsets, [name]: minutes },
    });
    return (
      <SliderRow
        key={name}
        label={t(`prayers.${name}`)}
        value={calculation.offsets[name]}
        range={{ min: -MAX_OFFSET_MINUTES, max: MAX_OFFSET_MINUTES }}
        step={1}
        describe={minutes =>
          format.line(
            minutes !== 0 &&
              t('units.shortMinutes', { value: format.signed(minutes) }),
            todayUnder(withOffset(minutes))(name),
          )
        }
        onChange={minutes => onChange(withOffset(minutes))}
      />
    );
  }

  return (
    <>
      <RowGroup
        heading={t('calculation.elevation')}
        footnote={t('calculation.elevationHint', { max: MAX_ELEVATION_M })}
      >
        <SliderRow
          label={t('calculation.aboveHorizon')}
          value={calculation.elevationM}
          range={{ min: 0, max: MAX_ELEVATION_M }}
          step={25}
          describe={value => t('units.metres', { value })}
          onChange={elevationM => onChange({ elevationM })}
        />
      </RowGroup>
      <RowGroup
        heading={t('calculation.offsets')}
        footnote={t('calculation.offsetsHint', { max: MAX_OFFSET_MINUTES })}
      >
        {DAY_TIMES.map(renderOffset)}
      </RowGroup>
    </>
  );
}
