import { Refusal } from '@mileage/core/schemas';
import type { Handlers } from '../http/handler';
import { writing } from '../storage/scope';
import { isFault } from '../tesla/faults';
import { reconnectVehicles } from '../vehicles/connection';
import { linkingRefusal, listAccountCars } from './accountCars';
import { spendAttempt, startAttempt, verifierOf } from './attempts';
import { dropUnusedLinks, saveConsent } from './store';

export const linkHandlers = {
  async startCarLink({ scope, body }) {
    const state = await startAttempt(scope, body.app);
    return { url: scope.services.tesla.consentUrl(state, verifierOf(scope, state)) };
  },

  async finishCarLink({ scope, body: { code, state } }) {
    await spendAttempt(scope, state);
    const grant = await scope.services.tesla.exchangeCode(code, verifierOf(scope, state));
    if (isFault(grant)) throw linkingRefusal(scope, grant);
    const { refreshToken } = grant;
    if (!refreshToken || !grant.dataGranted) throw new Refusal('access_not_granted');

    const link = await writing(scope, (locked) => saveConsent(locked, grant, refreshToken, code));
    const cars = await listAccountCars(scope, link);
    return writing(scope, async (locked) => {
      const linkedVins = await reconnectVehicles(locked, link.id, cars);
      if (cars.length === 0) await dropUnusedLinks(locked, [link.id]);
      return { linkId: link.id, cars: cars.map((car) => ({ ...car, linked: linkedVins.has(car.vin) })) };
    });
  },
} satisfies Handlers;
