import type { ChangeResult, ErrorCode, PendingChange } from '@mileage/core/schemas';
import { type PayloadAction, createSlice, original } from '@reduxjs/toolkit';
import { snapshotArrived } from './logSlice';
import { sessionChanged } from './sessionSlice';

export interface QueueState {
  /** Oldest first. A sent change stays until a snapshot holds it, so the screen never steps back. */
  changes: PendingChange[];
  sentIds: string[];
  /** Changes that the device could not store, and that closing the app would lose. */
  unsavedIds: string[];
  refused: { change: PendingChange; code: ErrorCode }[];
}

const initialState: QueueState = { changes: [], sentIds: [], unsavedIds: [], refused: [] };

const inOrderMade = (a: PendingChange, b: PendingChange): number =>
  Date.parse(a.createdAt) - Date.parse(b.createdAt);

function without(queue: QueueState, ids: string[]): QueueState {
  if (ids.length === 0) return queue;
  const gone = new Set(ids);
  return {
    ...queue,
    changes: queue.changes.filter(({ id }) => !gone.has(id)),
    sentIds: queue.sentIds.filter((id) => !gone.has(id)),
    unsavedIds: queue.unsavedIds.filter((id) => !gone.has(id)),
  };
}

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    changesQueued(draft, { payload }: PayloadAction<PendingChange[]>) {
      const { changes } = original(draft) ?? initialState;
      const known = new Set(changes.map(({ id }) => id));
      const added = payload.filter(({ id }) => !known.has(id));
      if (added.length > 0) draft.changes = [...changes, ...added].sort(inOrderMade);
    },
    changesNotStored(queue, { payload }: PayloadAction<string[]>) {
      queue.unsavedIds = queue.unsavedIds.concat(payload);
    },
    changesAnswered(draft, { payload }: PayloadAction<ChangeResult[]>) {
      const queue = original(draft) ?? initialState;
      const codes = new Map(payload.map(({ id, refused }) => [id, refused]));
      const refused = queue.changes.flatMap((change) => {
        const code = codes.get(change.id);
        return code ? [{ change, code }] : [];
      });
      return without(
        { ...queue, sentIds: [...queue.sentIds, ...codes.keys()], refused: [...queue.refused, ...refused] },
        refused.map(({ change }) => change.id),
      );
    },
    refusalsSeen(queue) {
      queue.refused = [];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(snapshotArrived, (draft, { payload }) =>
        without(original(draft) ?? initialState, payload.settledIds),
      )
      .addCase(sessionChanged, () => initialState),
});

export const { changesQueued, changesNotStored, changesAnswered, refusalsSeen } = queueSlice.actions;

export function unsentOf({ changes, sentIds }: QueueState): PendingChange[] {
  const sent = new Set(sentIds);
  return changes.filter(({ id }) => !sent.has(id));
}
