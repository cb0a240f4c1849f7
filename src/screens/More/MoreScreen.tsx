import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ConfirmSheet,
  ListRow,
  Page,
  RowGroup,
} from '../../../libs/components';
import { eraseEverything } from '../../../libs/redux/actions/repair';
import { useAppDispatch } from '../../../libs/redux/hooks/useStore';

const GROUPS = [
  [
    {
      screen: 'Appearance',
      topic: 'appearance',
      icon: 'translate',
      hue: 'purple',
    },
    {
      screen: 'PrayerOptions',
      topic: 'calculation',
      icon: 'tune-variant',
      hue: 'accent',
    },
    {
      screen: 'Place',
      topic: 'place',
      icon: 'map-marker-outline',
      hue: 'orange',
    },
    {
      screen: 'Widgets',
      topic: 'widgets',
      icon: 'widgets-outline',
      hue: 'blue',
    },
  ],
  [
    {
      screen: 'PrivateMode',
      topic: 'private',
      icon: 'shield-lock-outline',
      hue: 'accent',
    },
    { screen: 'Export', topic: 'export', icon: 'export-variant', hue: 'blue' },
    {
      screen: 'Premium',
      topic: 'premium',
      icon: 'star-four-points-outline',
      hue: 'gold',
    },
  ],
  [
    {
      screen: 'CrashReports',
      topic: 'crashes',
      icon: 'bug-outline',
      hue: 'orange',
    },
    {
      screen: 'About',
      topic: 'about',
      icon: 'information-outline',
      hue: 'purple',
    },
  ],
] as const;

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  const [erasing, setErasing] = useState(false);
  return (
    <Page title={t('tabs.more')}>
      {GROUPS.map(rows => (
        <RowGroup key={rows[0].screen}>
          {rows.map(({ screen, topic, icon, hue }) => (
            <ListRow
              key={screen}
              icon={icon}
              hue={hue}
              title={t(`${topic}.title`)}
              caption={t(`${topic}.hint`)}
              onPress={() => navigate(screen)}
            />
          ))}
        </RowGroup>
      ))}
      <Button
        kind="plainDanger"
        label={t('erase.title')}
        onPress={() => setErasing(true)}
      />
      {erasing && (
        <ConfirmSheet
          title={t('erase.title')}
          question={t('erase.question')}
          confirmLabel={t('erase.confirm')}
          onConfirm={() => dispatch(eraseEverything())}
          onClose={() => setErasing(false)}
        />
      )}
    </Page>
  );
}
