import type { ChargeChange, PendingChange, TripChange } from '@mileage/core/schemas';
import { changesNotStored, changesQueued } from './queueSlice';
import type { Thunk } from './store';
import { sync } from './sync';

type Unstamped<Change> = Omit<Change, 'id' | 'createdAt'>;

export type Edit = (Unstamped<TripChange> | Unstamped<ChargeChange>) & {
  /** The `updatedAt` of the record as the user saw it. */
  after: string;
};

/** Shows the edits at once, stores them, and sends them when it can. */
export const queueEdits =
  (edits: Edit[]): Thunk<PendingChange[]> =>
  (dispatch, getState, context) => {
    const { log, queue } = getState();
    const { connection } = context;
    if (!connection?.token || !log.overview || edits.length === 0) return [];

    // The latest edit wins, so it must be later than what it replaces even if the device's clock is slow.
    const last = queue.changes.at(-1);
    const earliest = Math.max(context.now(), last ? Date.parse(last.createdAt) + 1 : 0);
    const changes = edits.map(({ after, ...edit }) => ({
      ...edit,
      id: context.newId(),
      createdAt: new Date(Math.max(earliest, Date.parse(after) + 1)).toISOString(),
    }));
    dispatch(changesQueued(changes));

    void context.storedQueue
      .add(log.overview.accountId, changes)
      .catch(() => {
        if (context.connection === connection) dispatch(changesNotStored(changes.map(({ id }) => id)));
      })
      .then(() => dispatch(sync()));
    return changes;
  };
