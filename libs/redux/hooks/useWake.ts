import { useEffect } from 'react';
import { Appearance, AppState } from 'react-native';
import { wake } from '../actions/lifecycle';
import { saveRecords } from '../actions/saving';
import { useAppDispatch, useAppSelector } from './useStore';

const SAVE_RETRY_MS = 5000;

/** Wakes the app's work at launch and on resume, and keeps at a save that has failed. */
export function useWake(): void {
  const dispatch = useAppDispatch();
  const saveFailed = useAppSelector(state => state.status.saveFailed);

  useEffect(() => {
    dispatch(wake());
    const changes = AppState.addEventListener('change', state =>
      state === 'active' ? dispatch(wake()) : dispatch(saveRecords()),
    );
    // Only in front: iOS flips the scheme to take its pictures of an app that has left.
    const schemes = Appearance.addChangeListener(
      () => AppState.currentState === 'active' && dispatch(wake()),
    );
    return () => {
      changes.remove();
      schemes.remove();
    };
  }, [dispatch]);

  useEffect(() => {
    if (saveFailed) {
      const timer = setInterval(() => dispatch(saveRecords()), SAVE_RETRY_MS);
      return () => clearInterval(timer);
    }
  }, [dispatch, saveFailed]);
}
