import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Page } from '../../../libs/components';
import { layout } from '../../../libs/styles/metrics';
import { NameOfDayCard } from '../../sections/names/NameOfDayCard';
import { FastCard } from './FastCard';
import { IntentionCard } from './IntentionCard';
import { NextPrayerHero } from './NextPrayerHero';
import { PlaceCard } from './PlaceCard';
import { PrayerBoard } from './PrayerBoard';
import { TodayNotes } from './TodayNotes';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Page>
      <PlaceCard />
      <TodayNotes />
      <NextPrayerHero />
      <PrayerBoard />
      <View style={layout.wrap}>
        <Button
          grow
          kind="tonal"
          icon="table-clock"
          label={t('month.title')}
          onPress={() => navigate('Month')}
        />
        <Button
          grow
          kind="tonal"
          icon="history"
          label={t('history.title')}
          onPress={() => navigate('History')}
        />
      </View>
      <FastCard />
      <IntentionCard />
      <NameOfDayCard />
    </Page>
  );
}
