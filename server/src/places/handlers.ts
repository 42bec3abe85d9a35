import type { Handlers } from '../http/handler';
import { writing } from '../storage/scope';
import { changePlace, removePlace } from './changePlaces';
import { createPlace, listPlaces } from './store';

export const placeHandlers = {
  listPlaces: ({ scope }) => listPlaces(scope),

  createPlace: ({ scope, body }) => writing(scope, (scope) => createPlace(scope, body)),

  updatePlace: ({ scope, params, body }) => writing(scope, (scope) => changePlace(scope, params.id, body)),

  async deletePlace({ scope, params }) {
    await writing(scope, (scope) => removePlace(scope, params.id));
    return {};
  },
} satisfies Handlers;
