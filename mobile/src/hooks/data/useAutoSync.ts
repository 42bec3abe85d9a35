import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { sync } from '../../store/sync';
import { selectSyncInterval } from '../../store/syncPace';

/** Syncs when the app comes to the front, when the network comes or goes, and on a timer. */
export function useAutoSync(): void {
  const dispatch = useAppDispatch();
  const signedIn = useAppSelector(({ session }) => session.status === 'signedIn');
  const interval = useAppSelector(selectSyncInterval);

  useEffect(() => {
    if (!signedIn) return;
    const syncIfInFront = (): void => {
      if (AppState.currentState !== 'background') void dispatch(sync());
    };
    const timer = setInterval(syncIfInFront, interval);
    const listeners = [
      AppState.addEventListener('change', syncIfInFront),
      addNetworkStateListener(() => void dispatch(sync())),
    ];
    return () => {
      clearInterval(timer);
      listeners.forEach((listener) => listener.remove());
    };
  }, [dispatch, signedIn, interval]);

  // The sample changes only with the language of its notes.
  const inSample = useAppSelector(({ session }) => session.status === 'sample');
  const { language } = useTranslation().i18n;
  useEffect(() => {
    if (inSample) void dispatch(sync());
  }, [dispatch, inSample, language]);
}
