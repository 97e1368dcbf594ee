export const bulkPrint = {} as const;
