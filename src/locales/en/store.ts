export const store = {
  validation: {
    email: 'Enter an email address, like name@example.com',
    state: 'Use two letters, like IL',
    zip: 'Use five digits, like 62701',
  },
} as const;
