import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Copy,
  Countdown,
  Hero,
  IconBadge,
  PRAYER_ICONS,
  useWidth,
} from '../../../libs/components';
import { useWording } from '../../../libs/localization/WordingScope';
import { useHijriText } from '../../../libs/redux/hooks/useHijriText';
import { useNextPrayer } from '../../../libs/redux/hooks/useNextPrayer';
import { useToday } from '../../../libs/redux/hooks/useTimes';
import { layout } from '../../../libs/styles/metrics';

const WIDTH_FOR_BADGE = 325;

export function NextPrayerHero(): ReactNode {
  const { format } = useWording();
  const hijriText = useHijriText();
  const today = useToday();
  const { prayer, at, label } = useNextPrayer();
  const [width, onLayout] = useWidth();
  return (
    <View onLayout={onLayout}>
      <Hero>
        <View style={layout.row}>
          {width >= WIDTH_FOR_BADGE && (
            <IconBadge icon={PRAYER_ICONS[prayer]} hue="onHero" size={56} />
          )}
          <View style={layout.fill}>
            <Copy variant="heading" tone="onHero">
              {label}
            </Copy>
            <Countdown until={at} variant="countdown" tone="onHero" />
          </View>
        </View>
        <View>
          <Copy variant="small" tone="onHero" align="end">
            {format.fullDate(today)}
          </Copy>
          <Copy variant="small" tone="onHero" align="end">
            {hijriText(today)}
          </Copy>
        </View>
      </Hero>
    </View>
  );
}
