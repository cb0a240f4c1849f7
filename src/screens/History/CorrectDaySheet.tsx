import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TRACKED_PRAYERS } from '../../../libs/common/constants/prayers';
import { addDays } from '../../../libs/common/time/dates';
import type { DateKey } from '../../../libs/common/types/time';
import { Copy, Pager, Panel, Sheet } from '../../../libs/components';
import { useWording } from '../../../libs/localization/WordingScope';
import { useToday } from '../../../libs/redux/hooks/useTimes';
import { layout } from '../../../libs/styles/metrics';
import { MarkChoice } from '../../sections/marks/MarkChoice';

interface Props {
  date: DateKey;
  onMove(date: DateKey): void;
  onClose(): void;
}

export function CorrectDaySheet({ date, onMove, onClose }: Props): ReactNode {
  const { t, format } = useWording();
  return (
    <Sheet title={t('history.correct')} onClose={onClose}>
      <Pager
        title={format.fullDate(date)}
        previousLabel={t('dates.previousDay')}
        nextLabel={t('dates.nextDay')}
        atEnd={date >= useToday()}
        onStep={direction => onMove(addDays(date, direction))}
      />
      <Panel>
        {TRACKED_PRAYERS.map(prayer => (
          <View key={prayer} style={layout.tightStack}>
            <Copy variant="small">{t(`prayers.${prayer}`)}</Copy>
            <MarkChoice date={date} prayer={prayer} onLeave={onClose} />
          </View>
        ))}
      </Panel>
    </Sheet>
  );
}
