import {
  ADHAN,
  ANSWERS,
  CALCULATION,
  PLACE,
} from '../../common/records/catalogue';
import type { AdhanPrefs, Place } from '../../common/records/settings';
import type { Calculation } from '../../common/types/timetable';
import { clocksDiffer } from '../../core/rules/travel';
import { selectRecord } from '../selectors/records';
import { selectCalculation } from '../selectors/times';
import type { Thunk } from '../types';
import { changeRecord } from './records';

/** The saved place is right for the zone that the phone is in now. */
export function confirmPlace(): Thunk {
  return (dispatch, getState) => {
    const phoneZone = getState().phone.tz;
    return dispatch(
      changeRecord(ANSWERS, answers =>
        answers.phoneZone === phoneZone ? answers : { ...answers, phoneZone },
      ),
    );
  };
}

/** Coming home resets the question, so that the next trip to the same zone asks it again. */
export function noteZoneIfHome(): Thunk {
  return async (dispatch, getState, { clock }) => {
    const place = selectRecord(getState(), PLACE);
    if (place && !clocksDiffer(clock.now(), place.tz, getState().phone.tz)) {
      await dispatch(confirmPlace());
    }
  };
}

export function savePlace(place: Place): Thunk {
  return async dispatch => {
    await Promise.all([
      dispatch(confirmPlace()),
      dispatch(changeRecord(PLACE, () => place)),
    ]);
  };
}

export function changeCalculation(fields: Partial<Calculation>): Thunk {
  return (dispatch, getState) =>
    dispatch(
      changeRecord(CALCULATION, () => ({
        ...selectCalculation(getState()),
        ...fields,
      })),
    );
}

/** All in one tick, so that the three are written together or not at all. */
export function finishOnboarding(
  place: Place,
  calculation: Calculation,
  adhan: AdhanPrefs,
): Thunk {
  return async dispatch => {
    await Promise.all([
      dispatch(changeRecord(ADHAN, () => adhan)),
      dispatch(changeCalculation(calculation)),
      dispatch(savePlace(place)),
    ]);
  };
}
