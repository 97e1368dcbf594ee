import {act} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';

/** Call before rendering. Returns the function that moves the app to the background or foreground. */
export function simulateAppState() {
  const listeners = new Set<(appState: AppStateStatus) => void>();
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  });
  return (appState: AppStateStatus) =>
    act(async () => listeners.forEach(listener => listener(appState)));
}
