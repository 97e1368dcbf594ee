export const categories = {
  errors: {
    duplicateName: 'You already have a category named “{{name}}”.',
    inUse:
      'This category is in use. Choose another category for its entries first.',
  },
} as const;
