export const server = {
  address: 'Server address',
  notSet: 'Not set',
  placeholder: 'https://sync.example.com',
  hint: 'Sync, server backups and supply orders go to this server.',
  hintWithDefault:
    'Sync, server backups and supply orders go to this server. Leave it empty to use the standard one.',
  validation: {
    invalidAddress: 'Enter an address like https://sync.example.com',
    insecureAddress:
      'The address must start with https:// so that your data travels encrypted.',
  },
  errors: {
    notConfigured:
      'No server address is set. Add one in Settings, under Backup & Sync.',
    invalidAddress: '$t(server.validation.invalidAddress)',
    insecureAddress: '$t(server.validation.insecureAddress)',
    addressLocked: 'Disconnect this device before changing the server.',
    offline: 'You’re offline. Connect to the internet and try again.',
    unreachable:
      'The server can’t be reached. Check your connection and try again.',
    unexpectedResponse:
      'The answer didn’t come from a Checkwright server. Check the server address, or sign in to this Wi-Fi network.',
    invalidRequest: 'The server refused the request.',
    codeNotAccepted: 'Pairing code not accepted',
    notFound: 'This is no longer on the server.',
    conflict: 'The server already has a different item with this name.',
    cursorAhead: 'The server’s copy is older than this device’s.',
    bodyTooLarge: 'This is too large for the server.',
    rateLimited: 'Too many attempts. Wait a few minutes and try again.',
    internalError: 'The server had a problem. Try again later.',
    quotaExceeded: 'Your storage on the server is full.',
  },
} as const;
