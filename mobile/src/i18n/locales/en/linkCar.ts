export const linkCar = {} as const;
