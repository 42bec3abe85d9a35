export const exportPage = {} as const;
