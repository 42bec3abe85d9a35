export const charging = {} as const;
