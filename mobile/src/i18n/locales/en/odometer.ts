export const odometer = {} as const;
