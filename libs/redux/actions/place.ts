import {
  ADHAN,
  adhanForAll,
  ANSWERS,
  CALCULATION,
  FASTING,
  PERIODS,
  PLACE,
} from '../../common/records/catalogue';
import type { AdhanMode, Place } from '../../common/records/settings';
import type { Calculation } from '../../common/types/timetable';
import { periodsAfterMove } from '../../core/rules/periods';
import { clocksDiffer, offerAfterMove } from '../../core/rules/travel';
import { selectRecord } from '../selectors/records';
import { selectCalculation, selectPlace } from '../selectors/times';
import type { Thunk } from '../types';
import { changeRecord, patchRecord } from './records';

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
  return async (dispatch, getState) => {
    const old = selectPlace(getState());
    const from =
      selectRecord(getState(), ANSWERS).movedFrom ?? old.country ?? '';
    const offer = offerAfterMove(from, place, selectCalculation(getState()));
    await Promise.all([
      dispatch(confirmPlace()),
      dispatch(patchRecord(ANSWERS, { movedFrom: offer && from })),
      dispatch(changeRecord(PLACE, () => place)),
      dispatch(
        changeRecord(PERIODS, (ranges, now) =>
          periodsAfterMove(ranges, old.tz, place.tz, now),
        ),
      ),
    ]);
  };
}

export const closeMoveOffer = (): Thunk =>
  patchRecord(ANSWERS, { movedFrom: null });

export function changeCalculation(fields: Partial<Calculation>): Thunk {
  return async (dispatch, getState) => {
    await Promise.all([
      dispatch(
        changeRecord(CALCULATION, () => ({
          ...selectCalculation(getState()),
          ...fields,
        })),
      ),
      fields.method && dispatch(closeMoveOffer()),
    ]);
  };
}

/** All in one tick, so that they are written together or not at all. */
export function finishOnboarding(
  place: Place,
  calculation: Calculation,
  adhan: AdhanMode,
): Thunk {
  return async dispatch => {
    await Promise.all([
      dispatch(changeRecord(ADHAN, () => adhanForAll(adhan))),
      adhan === 'off' &&
        dispatch(
          patchRecord(FASTING, { suhoorAlert: false, iftarAlert: false }),
        ),
      dispatch(changeCalculation(calculation)),
      dispatch(confirmPlace()),
      dispatch(changeRecord(PLACE, () => place)),
    ]);
  };
}
