import { type Car, answerDataCall, summaryOf } from '../cars';
import type { Fields, Reply } from '../http/loopback';
import { MINUTE, SECOND } from '../time';
import { REPLIES, rateLimited } from './replies';

const DATA_CALLS_PER_MINUTE = 60;
const CARS_PER_PAGE = 100;
const ENDPOINTS = [
  'charge_state',
  'drive_state',
  'location_data',
  'vehicle_state',
  'climate_state',
  'closures_state',
  'gui_settings',
  'vehicle_config',
  'charge_schedule_data',
  'preconditioning_schedule_data',
  'vehicle_data_combo',
];
const UNASKED_ENDPOINTS = 'charge_state;drive_state;vehicle_state';

export function listReply(cars: Car[], query: Fields, time: number): Reply {
  const current = Number(query.page ?? 1);
  const perPage = Math.min(Number(query.per_page ?? CARS_PER_PAGE), CARS_PER_PAGE);
  if (![current, perPage].every((value) => Number.isInteger(value) && value > 0))
    return REPLIES.invalid_request;
  const pages = Math.max(Math.ceil(cars.length / perPage), 1);
  const response = cars.slice((current - 1) * perPage, current * perPage).map((car) => summaryOf(car, time));
  const pagination = {
    previous: current > 1 ? current - 1 : null,
    next: current < pages ? current + 1 : null,
    current,
    per_page: perPage,
    count: cars.length,
    pages,
  };
  return { status: 200, body: { response, pagination, count: response.length } };
}

/** Answers data calls, and counts them per car and minute. */
export function createDataDesk(): (car: Car, query: Fields, scopes: string[], time: number) => Reply {
  let minute = 0;
  const callsThisMinute = new Map<Car, number>();

  return (car, query, scopes, time) => {
    if (minute !== Math.floor(time / MINUTE)) callsThisMinute.clear();
    minute = Math.floor(time / MINUTE);
    const calls = (callsThisMinute.get(car) ?? 0) + 1;
    callsThisMinute.set(car, calls);
    if (calls > DATA_CALLS_PER_MINUTE) return rateLimited(Math.ceil(((minute + 1) * MINUTE - time) / SECOND));

    const endpoints = String(query.endpoints ?? UNASKED_ENDPOINTS).split(';');
    if (!endpoints.every((endpoint) => ENDPOINTS.includes(endpoint))) return REPLIES.invalid_request;
    if (endpoints.includes('location_data') && !scopes.includes('vehicle_location')) {
      return REPLIES.missing_location_scope;
    }
    if (car.inService) return REPLIES.in_service;
    if (!car.remoteAccess) return REPLIES.remote_access_off;
    return answerDataCall(car, time, endpoints);
  };
}

/** Tesla writes `id` as a number beyond 2^53, which JSON.stringify cannot; it is copied from `id_s`. */
export function withExactIds({ status, body, headers }: Reply): Reply {
  if (status !== 200) return { status, body, headers };
  const text = JSON.stringify(body).replaceAll(/"id":\d+,"id_s":"(\d+)"/g, '"id":$1,"id_s":"$1"');
  return { status, body: text, headers: { 'content-type': 'application/json; charset=utf-8' } };
}
