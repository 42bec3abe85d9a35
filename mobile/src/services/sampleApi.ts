import type { CallApi, OperationName, ReplyOf, RequestOf } from '@mileage/core/api';
import { ruleFinder } from '@mileage/core/rules';
import { type Visitor, createSample } from '@mileage/core/sample';
import { Refusal } from '@mileage/core/schemas';
import { i18n } from '../i18n/i18n';
import { SampleIsReadOnly } from './apiFailure';

type Answers = { [N in OperationName]?: (request: RequestOf<N>) => ReplyOf<N> | undefined };
type Answer = (request?: unknown) => unknown;

/** Answers the app's reads from an invented account on the device's clock, and refuses all else. */
export function createSampleApi(visitor: Pick<Visitor, 'country' | 'language' | 'now'>): CallApi {
  const { overview, months } = createSample({
    ...visitor,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    utcOffsetAt: (at) => -new Date(at).getTimezoneOffset(),
    words: i18n.t('export.sample', { lng: visitor.language, returnObjects: true }),
  });
  const answers: Answers = {
    getOverview: () => overview,
    getMonth: ({ params }) => months.find(({ month }) => month === params.month),
    previewRules: () => ({ count: months.flatMap(({ trips }) => trips).filter(ruleFinder(overview)).length }),
  };

  async function call(name: OperationName, request?: unknown): Promise<unknown> {
    const answer = answers[name] as Answer | undefined;
    if (!answer) throw new SampleIsReadOnly();
    const reply = answer(request);
    if (reply === undefined) throw new Refusal('not_found');
    return reply;
  }
  return call as CallApi;
}
