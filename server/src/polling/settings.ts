export const pollingSettings = {};
