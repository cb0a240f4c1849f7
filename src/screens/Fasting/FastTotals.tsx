import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FASTING } from '../../../libs/common/records/catalogue';
import { Copy, Icon, IconBadge, Panel, Ring } from '../../../libs/components';
import {
  keptInYear,
  makeUpBalance,
  type ShownFasts,
} from '../../../libs/core/rules/makeUpBalance';
import { useWording } from '../../../libs/localization/WordingScope';
import { useSetting } from '../../../libs/redux/hooks/useStore';
import { layout } from '../../../libs/styles/metrics';
import { useLook } from '../../../libs/styles/PaletteScope';

const BADGE = 44;

function Total({
  badge,
  label,
  value,
}: {
  badge: ReactNode;
  label: string;
  value: string;
}): ReactNode {
  const { navigate } = useNavigation();
  const flexBasis = 160 * useLook().textScale;
  return (
    <Panel
      flush
      onPress={() => navigate('FastingOptions')}
      style={[layout.grow, styles.total, { flexBasis }]}
    >
      {badge}
      <View style={layout.fill}>
        <Copy variant="caption" tone="muted">
          {label}
        </Copy>
        <Copy variant="strong">{value}</Copy>
      </View>
    </Panel>
  );
}

/** The only two totals in the app. Without a goal of the user's own, kept fasts are not counted. */
export function FastTotals({
  fasts,
  year,
}: {
  fasts: ShownFasts;
  year: number;
}): ReactNode {
  const { t } = useWording();
  const { goals, owedBefore } = useSetting(FASTING);
  const target: number | undefined = goals[year];
  const done = keptInYear(fasts, year);
  const balance = makeUpBalance(fasts, owedBefore);
  return (
    <View style={layout.wrap}>
      <Total
        badge={
          <Ring size={BADGE} share={target ? done / target : 0}>
            <Icon name="flag-outline" size={20} />
          </Ring>
        }
        label={t('fasting.goalFor', { year })}
        value={
          target
            ? t('fasting.goalProgress', { done, target })
            : t('fasting.noGoal')
        }
      />
      <Total
        badge={
          <IconBadge
            icon="calendar-refresh-outline"
            hue="purple"
            size={BADGE}
          />
        }
        label={t('fasting.toMakeUp')}
        value={
          balance > 0 ? t('units.days', { count: balance }) : t('fasting.none')
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 12 },
});
