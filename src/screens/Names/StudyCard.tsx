import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Study } from '../../../libs/common/records/remembrance';
import { Button, Copy, useAnnouncement } from '../../../libs/components';
import type { DivineName } from '../../../libs/content/names/names';
import { useWording } from '../../../libs/localization/WordingScope';
import { layout } from '../../../libs/styles/metrics';
import { spokenName } from '../../sections/names/spokenName';
import { NamePlate } from './NamePlate';

interface Props {
  name: DivineName;
  cover: Study['cover'];
}

export function StudyCard({ name, cover }: Props): ReactNode {
  const { t, rtl } = useWording();
  const [covered, setCovered] = useState<Study['cover'] | null>(cover);
  useAnnouncement(
    !covered && (cover === 'name' ? spokenName(name, rtl) : name.meaning),
  );
  const reveal = (
    <Button
      kind="onHero"
      icon="eye-outline"
      label={t(`names.study.reveal.${cover}`)}
      onPress={() => setCovered(null)}
    />
  );
  return (
    <NamePlate name={name} cover={covered === 'name' && reveal}>
      <View style={[layout.centre, styles.meaning]}>
        {covered === 'meaning' ? (
          reveal
        ) : (
          <Copy variant="heading" tone="onHero" align="center">
            {name.meaning}
          </Copy>
        )}
      </View>
    </NamePlate>
  );
}

const styles = StyleSheet.create({
  meaning: { minHeight: 72 },
});
