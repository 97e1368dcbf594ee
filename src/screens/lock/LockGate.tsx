import {useEffect, type ReactNode} from 'react';
import {BackHandler, Keyboard, Platform, StyleSheet, View} from 'react-native';
import {LAUNCH_MARK_SIZE} from '../../assets/appMark';
import {AppMark} from '../../components/AppMark';
import {LockOverlay} from './LockOverlay';
import {LockScreen} from './LockScreen';
import {useAppLock} from './useAppLock';

/** Keeps the keyboard and Android's back button from acting on the screens behind the lock. */
function blockHiddenInput(): (() => void) | undefined {
  Keyboard.dismiss();
  if (Platform.OS !== 'android') {
    return undefined;
  }
  const subscription = BackHandler.addEventListener(
    'hardwareBackPress',
    () => true,
  );
  return () => subscription.remove();
}

/** Mounts `children` after the first sign-in, and keeps them mounted behind later locks, so that a form survives. */
export function LockGate({children}: {children: ReactNode}) {
  const {phase, isCovered, isSettingUnreadable, openApp} = useAppLock();
  const isRelocked = phase === 'relocked';

  useEffect(() => (isRelocked ? blockHiddenInput() : undefined), [isRelocked]);

  return (
    <>
      <View
        aria-hidden={isCovered}
        collapsable={false}
        style={[styles.app, isCovered && styles.covered]}>
        {(phase === 'open' || isRelocked) && children}
      </View>
      {isCovered && (
        <LockOverlay>
          {phase === 'lockedAtLaunch' || isRelocked ? (
            <LockScreen
              isSettingUnreadable={isSettingUnreadable}
              onSignedIn={openApp}
            />
          ) : (
            <View style={styles.mark}>
              <AppMark size={LAUNCH_MARK_SIZE} />
            </View>
          )}
        </LockOverlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  app: {flex: 1},
  covered: {opacity: 0, pointerEvents: 'none'},
  mark: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
