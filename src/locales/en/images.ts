export const images = {
  title: 'Logo and signature',
  footer:
    'These print on your checks and deposit slips. Blank checks never get the signature.',
  roles: {logo: 'Your logo', bankLogo: 'Bank logo', signature: 'Signature'},
  hints: {
    logo: 'Add a picture',
    bankLogo: 'Add a picture',
    signature: 'Draw it or photograph it',
  },
  change: 'Change or remove',
  choosePhoto: 'Choose a photo',
  signaturePhotoHint: 'Dark ink on white paper. The paper is removed for you.',
  draw: 'Sign with your finger',
  remove: 'Remove',
  pad: {
    label: 'Signature pad. Draw your signature here.',
    prompt: 'Sign here',
    clear: 'Clear',
    use: 'Use signature',
  },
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
