import type { ReactNode } from 'react';
import { CUSTOM_ANGLE_RANGE } from '../../../libs/common/constants/calculation';
import { Page, RowGroup, SliderRow } from '../../../libs/components';
import { useWording } from '../../../libs/localization/WordingScope';
import { changeCalculation } from '../../../libs/redux/actions/place';
import {
  useAppDispatch,
  useAppSelector,
} from '../../../libs/redux/hooks/useStore';
import {
  selectCalculation,
  selectPlace,
} from '../../../libs/redux/selectors/times';
import { AsrChoice } from '../../sections/calculation/AsrChoice';
import { MethodRow } from '../../sections/calculation/MethodRow';
import type { CalculationProps } from '../../sections/calculation/useTodayUnder';
import { AdhanRows } from './AdhanRows';
import { AdhanStatus } from './AdhanStatus';
import { Adjustments } from './Adjustments';
import { ShortNightsChoice } from './ShortNightsChoice';

export function PrayerOptionsScreen(): ReactNode {
  const { t, format } = useWording();
  const dispatch = useAppDispatch();
  const editing: CalculationProps = {
    site: useAppSelector(selectPlace),
    calculation: useAppSelector(selectCalculation),
    onChange: fields => dispatch(changeCalculation(fields)),
  };
  const { method, customAngles } = editing.calculation;

  return (
    <Page title={t('calculation.title')}>
      <RowGroup heading={t('calculation.method')}>
        <MethodRow {...editing} />
        {method === 'Custom' &&
          (['fajr', 'isha'] as const).map(name => (
            <SliderRow
              key={name}
              label={t('calculation.angle', { prayer: t(`prayers.${name}`) })}
              value={customAngles[name]}
              range={CUSTOM_ANGLE_RANGE}
              step={0.1}
              describe={format.degrees}
              onChange={angle =>
                editing.onChange({
                  customAngles: { ...customAngles, [name]: angle },
                })
              }
            />
          ))}
      </RowGroup>
      <AsrChoice {...editing} />
      <AdhanRows />
      <AdhanStatus />
      <ShortNightsChoice {...editing} />
      <Adjustments {...editing} />
    </Page>
  );
}
