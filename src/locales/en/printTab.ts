export const printTab = {} as const;
