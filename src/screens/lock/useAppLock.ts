import {useRef, useState} from 'react';
import {getNow} from '../../services/context';
import {isRelockDue} from '../../services/lock';
import {useIsLockEnabledQuery} from '../../store/lockApi';
import {useServiceContext} from '../../store/ServiceProvider';
import {useAppStateChange} from '../../store/useAppStateChange';

/** `lockedAtLaunch` differs from `relocked` in that the app has not been mounted yet. */
type LockPhase = 'starting' | 'lockedAtLaunch' | 'open' | 'relocked';

export function useAppLock() {
  const context = useServiceContext();
  const setting = useIsLockEnabledQuery();
  const [phase, setPhase] = useState<LockPhase>('starting');
  const [isInBackground, setIsInBackground] = useState(false);
  const backgroundStartTime = useRef<number | null>(null);

  // Only a successful read of `false` disables the lock.
  const isLockRequired = setting.isError || setting.data !== false;
  if (phase === 'starting' && (setting.isSuccess || setting.isError)) {
    setPhase(isLockRequired ? 'lockedAtLaunch' : 'open');
  }

  // `inactive` is ignored, because the system's own prompt causes it on iOS.
  useAppStateChange(appState => {
    const time = getNow(context).getTime();
    if (appState === 'background') {
      backgroundStartTime.current ??= time;
      setIsInBackground(true);
    } else if (appState === 'active') {
      const duration = time - (backgroundStartTime.current ?? time);
      if (isLockRequired && isRelockDue(duration)) {
        setPhase(current => (current === 'open' ? 'relocked' : current));
      }
      backgroundStartTime.current = null;
      setIsInBackground(false);
    }
  });

  function openApp() {
    // Android's passcode screen puts the app in the background; the time spent there does not count.
    backgroundStartTime.current &&= getNow(context).getTime();
    setPhase('open');
  }

  return {
    phase,
    /** True in the background too, so that the first frame after a return shows no data. */
    isCovered: phase !== 'open' || (isLockRequired && isInBackground),
    isSettingUnreadable: setting.isError,
    openApp,
  };
}
