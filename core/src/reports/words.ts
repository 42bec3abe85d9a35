import type { Purpose } from '../schemas';

type Labels<Key extends string> = Readonly<Record<Key, string>>;

/** All the text of a report, in the user's language. The app's dictionary supplies it. */
export interface ReportWords {
  purposes: Labels<Purpose>;
  titles: Labels<'trips' | 'charging'>;
  facts: Labels<'driver' | 'period' | 'purposes' | 'allPurposes' | 'asOf' | 'energyAway'>;
  columns: Labels<
    | 'date'
    | 'time'
    | 'startTime'
    | 'endDate'
    | 'endTime'
    | 'car'
    | 'plate'
    | 'startOdometer'
    | 'endOdometer'
    | 'distance'
    | 'from'
    | 'to'
    | 'purpose'
    | 'note'
    | 'client'
    | 'remarks'
    | 'tripCount'
    | 'rate'
    | 'rateSource'
    | 'amount'
    | 'month'
    | 'sessionCount'
    | 'energy'
    | 'price'
    | 'priceKind'
    | 'cost'
    | 'currency'
    | 'total'
  >;
  sections: Labels<
    'totals' | 'claim' | 'reconciliation' | 'trips' | 'voided' | 'changes' | 'months' | 'sessions'
  >;
  reconciliation: Labels<'difference' | 'trips' | 'pending' | 'mismatch'>;
  changes: Labels<'trip' | 'when' | 'who' | 'what' | 'before' | 'after' | 'split' | 'voided'>;
  authors: Labels<'user' | 'rule' | 'system'>;
  rateSources: Labels<'official' | 'provisional' | 'typed'>;
  priceKinds: Labels<'normal' | 'offPeak' | 'own' | 'none'>;
  marks: Labels<'reconstructed' | 'estimated' | 'changed' | 'unknownAddress'>;
  notes: Labels<
    'trips' | 'claim' | 'reconciliation' | 'voided' | 'changes' | 'noChanges' | 'charging' | 'notTaxAdvice'
  >;
  warnings: Labels<
    'invented' | 'damaged' | 'unsent' | 'unclassified' | 'withoutReason' | 'withoutStreet' | 'unpriced'
  >;
  /** Parts of a file's name. */
  fileName: Labels<'trips' | 'charging' | 'invented' | 'incomplete'>;
}
