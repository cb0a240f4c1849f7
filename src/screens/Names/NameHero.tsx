import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Copy, IconButton, Panel, Rosette } from '../../../libs/components';
import type { DivineName } from '../../../libs/content/names/names';
import { useWording } from '../../../libs/localization/WordingScope';
import { layout, RADII } from '../../../libs/styles/metrics';

export function NamePlate({ children }: { children: ReactNode }): ReactNode {
  return (
    <Panel flush ground="hero" style={styles.plate}>
      <Rosette />
      {children}
    </Panel>
  );
}

export function NameInLarge({ name }: { name: DivineName }): ReactNode {
  const { rtl } = useWording();
  return (
    <View>
      <Copy
        arabic
        variant={name.arabic.includes(' ') ? 'display' : 'name'}
        tone="onHero"
        align="center"
        headingLevel={2}
      >
        {name.arabic}
      </Copy>
      {!rtl && (
        <Copy variant="headline" tone="onHero" align="center">
          {name.transliteration}
        </Copy>
      )}
    </View>
  );
}

interface Props {
  name: DivineName;
  onStep(direction: -1 | 1): void;
}

export function NameHero({ name, onStep }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <NamePlate>
      <View aria-live="polite" style={styles.centre}>
        <NameInLarge name={name} />
        <Copy variant="reading" tone="onHero" align="center">
          {name.meaning}
        </Copy>
      </View>
      <View style={[layout.row, styles.foot]}>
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
            {name.root}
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
  plate: {
    minHeight: 300,
    justifyContent: 'center',
    borderRadius: RADII.hero,
    overflow: 'hidden',
    padding: 12,
  },
  centre: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingTop: 28,
    paddingHorizontal: 8,
  },
  foot: { marginTop: 4 },
  root: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 8,
  },
});
