import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Note } from '../../libs/components';
import type { Gate } from '../../libs/core/rules/premium';

export function Upsell({ gate }: { gate: Gate['kind'] }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Note
      icon="star-four-points-outline"
      text={t(`premium.upsell.${gate}`)}
      actions={[
        { label: t('premium.see'), onPress: () => navigate('Premium') },
      ]}
    />
  );
}
