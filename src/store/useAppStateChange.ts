import {useEffect, useLayoutEffect, useRef} from 'react';
import {AppState, type AppStateStatus} from 'react-native';

/** Calls `listener` when the app enters the foreground (`active`) or leaves it. */
export function useAppStateChange(
  listener: (appState: AppStateStatus) => void,
): void {
  const listenerRef = useRef(listener);
  useLayoutEffect(() => {
    listenerRef.current = listener;
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState =>
      listenerRef.current(appState),
    );
    return () => subscription.remove();
  }, []);
}
