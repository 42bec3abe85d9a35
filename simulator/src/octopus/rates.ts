import type { Reply } from '../http/loopback';
import { type Span, type Tariff, periodSpans, rowsOf, standardSpans } from './tariffs';

const PAGE_SIZE = { usual: 100, most: 1500 };

export const NOT_FOUND: Reply = { status: 404, body: { detail: 'Not found.' } };

const badRequest = (body: unknown): Reply => ({ status: 400, body });

function spansOf(tariff: Tariff, kind: string, now: number): Span[] | Reply {
  const dayAndNight = tariff.family === 'economy7' || tariff.family === 'intelligent_smb';
  switch (kind) {
    case 'standard-unit-rates':
      if (tariff.family === 'economy7') return badRequest({ detail: 'This tariff has day and night rates.' });
      return dayAndNight ? [] : standardSpans(tariff, now);
    case 'day-unit-rates':
    case 'night-unit-rates':
      return dayAndNight ? periodSpans(tariff, kind === 'night-unit-rates') : [];
    case 'ev-device-peak-unit-rates':
    case 'ev-device-off-peak-unit-rates':
      return tariff.family === 'intelligent_smb' ? periodSpans(tariff, kind.includes('off-peak')) : [];
    case 'standing-charges':
      return periodSpans(tariff, false).map((span) => ({ ...span, pence: 52.5 }));
    default:
      return NOT_FOUND;
  }
}

/** One page of a tariff's rows that touch the period in the query. */
export function ratesReply(tariff: Tariff, kind: string, url: URL, now: number): Reply {
  const query = Object.fromEntries(url.searchParams);
  const from = query.period_from ? Date.parse(query.period_from) : -Infinity;
  const to = query.period_to ? Date.parse(query.period_to) : Infinity;
  if (!(from < to)) return badRequest({ period_from: ['Must be a date and time before period_to.'] });
  const spans = spansOf(tariff, kind, now);
  if (!Array.isArray(spans)) return spans;

  const touching = spans.filter((span) => span.from < to && (span.to ?? Infinity) > from);
  const rows = rowsOf(touching, tariff.byPaymentMethod);
  const size = Math.min(Number(query.page_size) || PAGE_SIZE.usual, PAGE_SIZE.most);
  const pages = Math.max(Math.ceil(rows.length / size), 1);
  const page = Number(query.page ?? 1);
  if (!(page >= 1 && page <= pages)) return NOT_FOUND;
  const linkTo = (other: number): string | null =>
    other >= 1 && other <= pages
      ? new URL(`?${new URLSearchParams({ ...query, page: String(other) }).toString()}`, url).href
      : null;
  const results = rows.slice((page - 1) * size, page * size);
  return {
    status: 200,
    body: { count: rows.length, next: linkTo(page + 1), previous: linkTo(page - 1), results },
  };
}
