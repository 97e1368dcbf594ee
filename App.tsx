import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {DialogProvider} from './src/components/dialogs/DialogProvider';
import {ErrorBoundary} from './src/components/ErrorBoundary';
import {
  AppThemeProvider,
  StoredThemeProvider,
} from './src/components/ThemeProviders';
import {ToastHost} from './src/components/Toast';
import {i18n} from './src/locales/i18n';
import {RootNavigator} from './src/navigation/RootNavigator';
import type {PlatformAdapters} from './src/platform/adapters';
import {LockGate} from './src/screens/lock/LockGate';
import {StartupGate} from './src/screens/startup/StartupGate';
import {useBackgroundJobs} from './src/store/useBackgroundJobs';
import {useEntitlementRefresh} from './src/store/useEntitlementRefresh';

function Checkbook() {
  useBackgroundJobs();
  useEntitlementRefresh();
  return (
    <StoredThemeProvider>
      <LockGate>
        <DialogProvider>
          <RootNavigator />
        </DialogProvider>
        <ToastHost />
      </LockGate>
    </StoredThemeProvider>
  );
}

export default function App({adapters}: {adapters: PlatformAdapters}) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <AppThemeProvider preference="system">
            <ErrorBoundary crashReporter={adapters.crashReporter}>
              <StartupGate adapters={adapters}>
                <Checkbook />
              </StartupGate>
            </ErrorBoundary>
          </AppThemeProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
