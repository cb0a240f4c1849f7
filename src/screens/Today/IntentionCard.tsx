import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ENTRIES } from '../../../libs/common/records/catalogue';
import { Copy, Icon, IconBadge, Panel } from '../../../libs/components';
import { useNow } from '../../../libs/core/hooks/useNow';
import { useRecord } from '../../../libs/redux/hooks/useRecords';
import { useAppSelector } from '../../../libs/redux/hooks/useStore';
import { useCurrentDay } from '../../../libs/redux/hooks/useTimes';
import { selectTimetable } from '../../../libs/redux/selectors/times';
import { layout } from '../../../libs/styles/metrics';

export function IntentionCard(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const timetable = useAppSelector(selectTimetable);
  const date = useCurrentDay();
  const evening = useNow(now => now >= timetable.on(date).maghrib.at);
  const entry = useRecord(ENTRIES.of(date)).value;
  const part = evening && !entry?.intention ? 'reflection' : 'intention';
  return (
    <Panel onPress={() => navigate('DayEditor', { date })} style={layout.row}>
      <IconBadge icon="feather" size={38} />
      <View style={layout.fill}>
        <Copy variant="strong">{t(`reflect.${part}.label`)}</Copy>
        <Copy tone="muted" numberOfLines={3}>
          {entry?.intention || t(`reflect.${part}.prompt`)}
        </Copy>
      </View>
      <Icon name="chevron-right" tone="outline" />
    </Panel>
  );
}
