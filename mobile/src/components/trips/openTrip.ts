import { monthOf } from '@mileage/core/calendar';
import type { Trip } from '@mileage/core/schemas';
import { router } from 'expo-router';

export const openTrip = ({ id, logDate }: Trip): void => router.push(`/trip/${id}?month=${monthOf(logDate)}`);
