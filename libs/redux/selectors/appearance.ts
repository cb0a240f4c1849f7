import { createSelector } from '@reduxjs/toolkit';
import type { Language, Theme } from '../../common/constants/appearance';
import { PREFERENCES } from '../../common/records/catalogue';
import { bestLanguage, localeOf, type Locale } from '../../localization/locale';
import type { RootState } from '../types';
import { selectRecord } from './records';

const selectLanguage = (state: RootState): Language =>
  selectRecord(state, PREFERENCES).language ??
  bestLanguage(state.phone.languages);

export const selectLocale: (state: RootState) => Locale = createSelector(
  [
    selectLanguage,
    (state: RootState) => state.phone.uses24HourClock,
    (state: RootState) => state.phone.country,
  ],
  localeOf,
);

export const selectTheme = (state: RootState): Theme =>
  selectRecord(state, PREFERENCES).theme ??
  (state.phone.prefersDark ? 'dark' : 'light');
