import { rulesUsingPlace } from '@mileage/core/rules';
import { Refusal } from '@mileage/core/schemas';
import type { Handlers } from '../http/handler';
import { readSettings, saveSettings } from '../profiles/store';
import { listRules } from '../rules/store';
import { writing } from '../storage/scope';
import { createPlace, deletePlace, listPlaces, updatePlace } from './store';

export const placeHandlers = {
  listPlaces: ({ scope }) => listPlaces(scope),

  createPlace: ({ scope, body }) => writing(scope, (scope) => createPlace(scope, body)),

  updatePlace: ({ scope, params, body }) => writing(scope, (scope) => updatePlace(scope, params.id, body)),

  deletePlace: ({ scope, params: { id } }) =>
    writing(scope, async (scope) => {
      const profile = await readSettings(scope);
      if (rulesUsingPlace(id, { profile, rules: await listRules(scope) }).length > 0)
        throw new Refusal('place_in_use');
      await deletePlace(scope, id);
      if (profile) {
        const kept = (placeId: string | null): string | null => (placeId === id ? null : placeId);
        await saveSettings(scope, {
          ...profile,
          homePlaceId: kept(profile.homePlaceId),
          workPlaceId: kept(profile.workPlaceId),
        });
      }
      return {};
    }),
} satisfies Handlers;
