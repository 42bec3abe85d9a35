import { secretSlot } from './secretSlot';

export const { read: readToken, write: saveToken, clear: clearToken } = secretSlot('mileage.token');
