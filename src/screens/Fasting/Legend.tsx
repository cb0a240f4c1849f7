import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FAST_TYPES } from '../../../libs/common/constants/fasting';
import { Copy, Icon } from '../../../libs/components';
import { layout } from '../../../libs/styles/metrics';
import { FAST_LOOKS } from './fastLooks';

export function Legend(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={layout.tightStack}>
      <View style={styles.types}>
        {FAST_TYPES.map(type => (
          <View key={type} style={layout.tightRow}>
            <Icon
              name={FAST_LOOKS[type].shape}
              size={13}
              tone={FAST_LOOKS[type].hue}
            />
            <Copy variant="caption">{t(`fasting.types.${type}`)}</Copy>
          </View>
        ))}
      </View>
      <Copy variant="caption" tone="muted" align="center">
        {t('fasting.legend')}
      </Copy>
    </View>
  );
}

const styles = StyleSheet.create({
  types: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 14,
  },
});
