export const images = {
  errors: {
    unreadable:
      'This picture couldn’t be opened. Choose a JPEG or PNG, or take a screenshot of it and choose that.',
    tooLarge:
      'This picture has more than {{limit}} megapixels. Choose a smaller one.',
    noSignature:
      'No signature was found in this picture. Sign in dark ink on white paper and photograph it up close.',
    emptyDrawing: 'Sign on the line first.',
  },
} as const;
