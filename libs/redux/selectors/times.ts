import { createSelector } from '@reduxjs/toolkit';
import { METHODS, type Method } from '../../common/constants/calculation';
import {
  ANSWERS,
  CALCULATION,
  HIJRI,
  PLACE,
} from '../../common/records/catalogue';
import type { Place } from '../../common/records/settings';
import type { HijriCalendar } from '../../common/types/hijri';
import type { Calculation, Timetable } from '../../common/types/timetable';
import { buildHijriCalendar } from '../../core/rules/hijri';
import { buildTimetable } from '../../core/rules/timetable/buildTimetable';
import { defaultCalculation } from '../../core/rules/timetable/countryDefaults';
import { offerAfterMove, type MoveOffer } from '../../core/rules/travel';
import type { RootState } from '../types';
import { selectRecord } from './records';

const isMethod = (method: string): method is Method =>
  METHODS.includes(method as Method);

/** For use after onboarding, which ends by saving a place. */
export function selectPlace(state: RootState): Place {
  const place = selectRecord(state, PLACE);
  if (!place) {
    throw new Error('No place has been saved');
  }
  return place;
}

export function selectMethodUnknown(state: RootState): boolean {
  const stored = selectRecord(state, CALCULATION);
  return stored !== null && !isMethod(stored.method);
}

export const selectCalculation: (state: RootState) => Calculation =
  createSelector(
    [
      (state: RootState) => selectRecord(state, CALCULATION),
      (state: RootState) => selectRecord(state, PLACE)?.country,
    ],
    (stored, country) => {
      const usual = defaultCalculation(country);
      const method =
        stored && isMethod(stored.method) ? stored.method : usual.method;
      return { ...usual, ...stored, method };
    },
  );

export const selectTimetable: (state: RootState) => Timetable = createSelector(
  [selectPlace, selectCalculation],
  buildTimetable,
);

export const selectMoveOffer: (state: RootState) => MoveOffer | null =
  createSelector(
    [
      (state: RootState) => selectRecord(state, ANSWERS).movedFrom,
      selectPlace,
      selectCalculation,
    ],
    (from, place, calculation) =>
      from === null ? null : offerAfterMove(from, place, calculation),
  );

export const selectHijri: (state: RootState) => HijriCalendar = createSelector(
  [(state: RootState) => selectRecord(state, HIJRI)],
  buildHijriCalendar,
);
