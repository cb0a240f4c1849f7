import {
  CALCULATION,
  PLACE,
  PREFERENCES,
} from '../../common/records/catalogue';
import type { RootState } from '../types';
import { selectSlot } from './records';

export type LaunchStage = 'loading' | 'unreadable' | 'welcome' | 'ready';

/** Without its place and calculation the app shows no times, rather than wrong ones. */
export function selectLaunchStage(state: RootState): LaunchStage {
  const place = selectSlot(state, PLACE);
  const calculation = selectSlot(state, CALCULATION);
  if (!place || !calculation || !selectSlot(state, PREFERENCES)) {
    return 'loading';
  }
  if (place.fault || calculation.fault) {
    return 'unreadable';
  }
  return place.value ? 'ready' : 'welcome';
}
