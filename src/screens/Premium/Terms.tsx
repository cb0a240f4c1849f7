import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Copy, Note } from '../../../libs/components';
import { useServices } from '../../../libs/core/hooks/useServices';
import { useTask } from '../../../libs/core/hooks/useTask';
import { useAppSelector } from '../../../libs/redux/hooks/useStore';
import { layout } from '../../../libs/styles/metrics';

/** A subscription is sold on its store's own terms. */
const STORE_TERMS = {
  ios: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
  android: 'https://play.google.com/about/play-terms/',
};

export function Terms(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const platform = useAppSelector(state => state.phone.platform);
  const opening = useTask(useServices().links.open);
  return (
    <>
      <Copy variant="caption" tone="muted" align="center">
        {t('premium.terms')}
      </Copy>
      <View style={layout.wrap}>
        <Button
          grow
          kind="plain"
          label={t('premium.termsOfUse')}
          onPress={() => opening.run(STORE_TERMS[platform])}
        />
        <Button
          grow
          kind="plain"
          label={t('about.privacy.title')}
          onPress={() => navigate('About')}
        />
      </View>
      {opening.failed && <Note kind="failure" text={t('states.didNotWork')} />}
    </>
  );
}
