import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Copy, Medallion, Panel } from '../../../libs/components';
import type { DivineName } from '../../../libs/content/names/names';
import { useWording } from '../../../libs/localization/WordingScope';
import { RADII } from '../../../libs/styles/metrics';

interface Props {
  name: DivineName;
  /** Stands in the medallion while the Name is covered. */
  cover?: ReactNode;
  children: ReactNode;
}

export function NamePlate({ name, cover, children }: Props): ReactNode {
  const { rtl } = useWording();
  return (
    <Panel flush ground="hero" style={styles.plate}>
      <View style={styles.name}>
        <Medallion>
          {cover || (
            <Copy
              arabic
              variant={name.arabic.includes(' ') ? 'display' : 'name'}
              tone="onHero"
              align="center"
              headingLevel={2}
            >
              {name.arabic}
            </Copy>
          )}
        </Medallion>
        {!rtl && (
          <Copy variant="headline" tone="onHero" align="center">
            {cover ? ' ' : name.transliteration}
          </Copy>
        )}
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  plate: { borderRadius: RADII.hero, overflow: 'hidden', padding: 12 },
  name: { paddingTop: 8, gap: 10 },
});
