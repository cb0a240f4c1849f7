import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Copy,
  IconButton,
  useChangeAnnouncement,
} from '../../../libs/components';
import type { DivineName } from '../../../libs/content/names/names';
import { useWording } from '../../../libs/localization/WordingScope';
import { layout } from '../../../libs/styles/metrics';
import { spokenName } from '../../sections/names/spokenName';
import { NamePlate } from './NamePlate';

interface Props {
  name: DivineName;
  onStep(direction: -1 | 1): void;
}

export function NameHero({ name, onStep }: Props): ReactNode {
  const { t, rtl } = useWording();
  useChangeAnnouncement(`${spokenName(name, rtl)}, ${name.meaning}`);
  return (
    <NamePlate name={name}>
      <Copy variant="reading" tone="onHero" align="center">
        {name.meaning}
      </Copy>
      <View style={layout.row}>
        <IconButton
          icon="chevron-left"
          tone="onHero"
          ground="veil"
          label={t('names.previous')}
          onPress={() => onStep(-1)}
        />
        <View style={styles.root}>
          <Copy variant="caption" tone="onHero">
            {t('names.root')}
          </Copy>
          <Copy arabic variant="label" tone="onHero">
            {name.root.replace(/ /g, '  ')}
          </Copy>
        </View>
        <IconButton
          icon="chevron-right"
          tone="onHero"
          ground="veil"
          label={t('names.next')}
          onPress={() => onStep(1)}
        />
      </View>
    </NamePlate>
  );
}

const styles = StyleSheet.create({
  root: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 8,
  },
});
