import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { Copy, Page } from '../../../libs/components';
import { layout } from '../../../libs/styles/metrics';
import { usePalette } from '../../../libs/styles/PaletteScope';

const STEPS = ['place', 'times', 'adhan'] as const;
export type Step = (typeof STEPS)[number];

interface Props {
  step: Step;
  onBack(): void;
  footer?: ReactNode;
  children: ReactNode;
}

export function StepPage({ step, onBack, footer, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { accent, outline } = usePalette();

  useEffect(() => {
    if (Platform.OS === 'android') {
      const button = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => button.remove();
    }
  }, [onBack]);

  const progress = t('welcome.progress', {
    step: STEPS.indexOf(step) + 1,
    steps: STEPS.length,
  });
  const dots = (
    <View accessible role="img" aria-label={progress} style={layout.tightRow}>
      {STEPS.map(each => (
        <View
          key={each}
          style={[
            styles.dot,
            each === step && styles.stretched,
            { backgroundColor: each === step ? accent : outline },
          ]}
        />
      ))}
    </View>
  );

  return (
    <Page
      key={step}
      title={t(`welcome.${step}.title`)}
      actions={dots}
      footer={footer}
      onBack={onBack}
    >
      <Copy tone="muted">{t(`welcome.${step}.lead`)}</Copy>
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: 4 },
  stretched: { width: 18 },
});
