import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Copy, Panel } from '../../../libs/components';
import { dayCard } from '../../../libs/content/names/dayCard';
import { loadNames } from '../../../libs/content/names/names';
import { useWording } from '../../../libs/localization/WordingScope';
import { useContent } from '../../sections/useContent';

/** Keeps a Name in view while the user writes. It adds nothing to the entry. */
export function NamePrompt({ number }: { number: number }): ReactNode {
  const { t, rtl } = useWording();
  const names = useContent(loadNames).value;
  const card = names && dayCard(names, number - 1, rtl);
  return (
    card && (
      <Panel ground="tint">
        <View>
          <Copy arabic variant="headline" tone="accent" align="center">
            {card.arabic}
          </Copy>
          <Copy variant="label" align="center">
            {card.meaning}
          </Copy>
          <Copy variant="caption" tone="muted" align="center">
            {t('reflect.namePrompt')}
          </Copy>
        </View>
      </Panel>
    )
  );
}
