export const lock = {
  title: 'Checkwright is locked',
  hints: {
    face: 'Use your face or your device passcode to open your checkbook.',
    fingerprint:
      'Use your fingerprint or your device passcode to open your checkbook.',
    passcode:
      'Face and fingerprint recognition aren’t available. Enter your device passcode instead.',
    none: 'Confirm that it’s you to open your checkbook.',
  },
  actions: {
    face: 'Sign in with your face',
    fingerprint: 'Sign in with fingerprint',
    passcode: 'Enter passcode',
    none: 'Sign in',
  },
  passcodeRemoved: {
    title: 'The lock is off',
    message:
      'This device no longer has a passcode, so Checkwright can’t confirm that it’s you. Set a passcode on the device, then turn the lock back on in Settings.',
    action: 'Continue',
  },
  setting: {
    label: 'App lock',
    methods: {
      face: 'Face or passcode',
      fingerprint: 'Fingerprint or passcode',
      passcode: 'Device passcode',
      none: 'Needs a device passcode',
    },
  },
  prompts: {
    signIn: 'Open Checkwright',
    enable: 'Turn on the app lock',
    disable: 'Turn off the app lock',
    cancel: 'Cancel',
  },
  errors: {
    noPasscode: 'Set a passcode on this device first, then turn on the lock.',
    lockedOut:
      'Too many attempts. Wait a moment, then use your device passcode.',
    failed: 'Checkwright couldn’t confirm that it’s you. Please try again.',
    settingUnreadable:
      'Checkwright couldn’t read its lock setting, so it stays locked until you sign in.',
  },
} as const;
