import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  BACKGROUNDS,
  type Background,
} from '../../../libs/common/constants/appearance';
import { PREFERENCES } from '../../../libs/common/records/catalogue';
import {
  Backdrop,
  Copy,
  Icon,
  Panel,
  Section,
  Tap,
} from '../../../libs/components';
import { patchRecord } from '../../../libs/redux/actions/records';
import { useGate } from '../../../libs/redux/hooks/useGate';
import { useAppDispatch } from '../../../libs/redux/hooks/useStore';
import { layout, RADII } from '../../../libs/styles/metrics';
import { useLook } from '../../../libs/styles/PaletteScope';
import { Upsell } from '../../sections/Upsell';

export function BackgroundChoice(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  const { palette, background, textScale } = useLook();
  const allowed = useGate({ kind: 'background' });

  function renderSwatch(backgroundId: Background | null): ReactNode {
    const selected = backgroundId === background;
    const frame = {
      flexBasis: 80 * textScale,
      backgroundColor: palette.page,
      borderColor: selected ? palette.accent : palette.hairline,
    };
    return (
      <Tap
        key={backgroundId ?? 'plain'}
        role="radio"
        aria-checked={selected}
        onPress={() =>
          allowed || !backgroundId
            ? dispatch(patchRecord(PREFERENCES, { backgroundId }))
            : navigate('Premium')
        }
        style={[layout.grow, styles.swatch, frame]}
      >
        {backgroundId && <Backdrop background={backgroundId} />}
        <View style={[layout.fill, layout.centre]}>
          {selected && <Icon name="check-circle" size={26} />}
        </View>
        <Copy variant="small" align="center">
          {t(`appearance.backgrounds.${backgroundId ?? 'plain'}`)}
        </Copy>
      </Tap>
    );
  }

  return (
    <Section heading={t('appearance.background')}>
      <Panel style={layout.wrap}>
        {[null, ...BACKGROUNDS].map(renderSwatch)}
      </Panel>
      {!allowed && <Upsell gate="background" />}
    </Section>
  );
}

const styles = StyleSheet.create({
  swatch: {
    minHeight: 110,
    padding: 8,
    borderWidth: 2,
    borderRadius: RADII.field,
    overflow: 'hidden',
  },
});
