import { getCalendars } from 'expo-localization';

export const deviceTimeZone = (): string => getCalendars()[0].timeZone ?? 'UTC';
