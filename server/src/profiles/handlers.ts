import type { Handlers } from '../http/handler';
import { writing } from '../storage/scope';
import { readProfile } from './store';
import { updateProfile } from './updateProfile';

export const profileHandlers = {
  getProfile: ({ scope }) => readProfile(scope),
  updateProfile: ({ scope, body }) => writing(scope, (scope) => updateProfile(scope, body)),
} satisfies Handlers;
