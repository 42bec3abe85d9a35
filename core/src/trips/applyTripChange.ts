import { type Instant, toInstant } from '../calendar';
import { type Purpose, type Trip, type TripChange, type TripPatch, tripPatchSchema } from '../schemas';
import { amend, lastUserEdit } from './history';

export type EditableField = keyof TripPatch;

export const EDITABLE_FIELDS = tripPatchSchema.keyof().options;

function purposeValues(trip: Trip, { patch, undoes }: TripChange): Partial<Trip> {
  const undone = trip.history.find((entry) => entry.oldSource && entry.changeId === undoes);
  if (undone) return { purpose: undone.old as Purpose, purposeSource: undone.oldSource };
  // The undo of an edit that never arrived is no choice of the user's.
  const changesNothing = undoes !== undefined && patch.purpose === trip.purpose;
  return { purpose: patch.purpose, purposeSource: changesNothing ? trip.purposeSource : 'user' };
}

function valuesFor(field: EditableField, trip: Trip, change: TripChange): Partial<Trip> {
  if (field === 'purpose') return purposeValues(trip, change);
  if (field === 'note' || field === 'client') return { [field]: change.patch[field] || null };
  return { [field]: change.patch[field], [`${field}Source`]: 'user' };
}

/**
 * A user's edit, as the server applies it and as the app shows it while it waits. For each field the
 * user's latest edit wins, and no edit counts as later than its arrival, so a fast clock cannot lock a
 * field. The trip keeps the name of its rule, for an undo. Returns the same object if nothing applies.
 */
export function applyTripChange(trip: Trip, change: TripChange, arrivedAt: Instant = change.createdAt): Trip {
  if (trip.history.some((entry) => entry.changeId === change.id)) return trip;
  const at = toInstant(Math.min(Date.parse(change.createdAt), new Date(arrivedAt).getTime()));

  return EDITABLE_FIELDS.reduce((edited, field) => {
    if (change.patch[field] === undefined || (lastUserEdit(edited, field)?.at ?? at) > at) return edited;
    const values = valuesFor(field, edited, change);
    return amend(edited, values, {
      field,
      old: edited[field],
      new: values[field] ?? null,
      by: 'user',
      at,
      changeId: change.id,
      ...(field === 'purpose' && { oldSource: edited.purposeSource }),
    });
  }, trip);
}
