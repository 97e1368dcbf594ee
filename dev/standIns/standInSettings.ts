/** What each stand-in can be told to do. The first option is the default. */
export const STAND_IN_OPTIONS = {
  printer: ['submitted', 'cancelled', 'failed', 'unknown'],
  purchase: ['purchased', 'pending', 'cancelled', 'failed', 'unavailable'],
  price: ['loaded', 'loading'],
  storeAccount: ['notOwned', 'owned'],
  authenticationMethod: ['face', 'fingerprint', 'passcode', 'none'],
  authentication: ['authenticated', 'cancelled', 'lockedOut', 'failed'],
  contacts: ['selected', 'cancelled', 'denied'],
  network: ['online', 'offline'],
  database: ['working', 'diskFull', 'unreadable'],
} as const;

export type StandInName = keyof typeof STAND_IN_OPTIONS;
export type StandInSettings = {
  [Name in StandInName]: (typeof STAND_IN_OPTIONS)[Name][number];
};

// The panel and the app are separate documents of one origin, so they share the settings through localStorage.
export const STAND_IN_KEY_PREFIX = 'standIn.';

export function getStandInSetting<Name extends StandInName>(
  name: Name,
): StandInSettings[Name] {
  return (localStorage.getItem(STAND_IN_KEY_PREFIX + name) ??
    STAND_IN_OPTIONS[name][0]) as StandInSettings[Name];
}

export function setStandInSetting(name: StandInName, value: string): void {
  localStorage.setItem(STAND_IN_KEY_PREFIX + name, value);
}
