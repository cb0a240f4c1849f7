import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Copy, Icon, Panel, StarNumber } from '../../../libs/components';
import { dayCard } from '../../../libs/content/names/dayCard';
import { loadNames } from '../../../libs/content/names/names';
import { useWording } from '../../../libs/localization/WordingScope';
import { layout } from '../../../libs/styles/metrics';
import { useContent } from '../useContent';
import { NameCardTexts } from './NameCardTexts';
import { useNameIndex } from './useNameIndex';

export function NameOfDayCard(): ReactNode {
  const { t, rtl } = useWording();
  const { navigate } = useNavigation();
  const names = useContent(loadNames).value;
  const index = useNameIndex();
  if (!names) {
    return null;
  }
  const { number } = names[index];

  return (
    <Panel onPress={() => navigate('Name', { number })}>
      <View style={layout.row}>
        <StarNumber number={number} />
        <Copy variant="strong" style={layout.fill}>
          {t('names.ofTheDay')}
        </Copy>
        <Icon name="chevron-right" tone="outline" />
      </View>
      <NameCardTexts card={dayCard(names, index, rtl)} />
    </Panel>
  );
}
