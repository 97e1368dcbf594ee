export const depositSlips = {} as const;
