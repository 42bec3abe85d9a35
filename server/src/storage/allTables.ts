import { is } from 'drizzle-orm';
import { type PgColumn, PgTable } from 'drizzle-orm/pg-core';
import * as accounts from '../accounts/tables';
import * as addresses from '../addresses/tables';
import * as auth from '../auth/tables';
import * as charging from '../charging/tables';
import * as entitlements from '../entitlements/tables';
import * as http from '../http/tables';
import * as links from '../links/tables';
import * as log from '../log/tables';
import * as places from '../places/tables';
import * as polling from '../polling/tables';
import * as profiles from '../profiles/tables';
import * as rules from '../rules/tables';
import * as storage from './tables';
import * as tariffs from '../tariffs/tables';
import * as vehicles from '../vehicles/tables';

const SUBJECTS: object[] = [
  accounts,
  addresses,
  auth,
  charging,
  entitlements,
  http,
  links,
  log,
  places,
  polling,
  profiles,
  rules,
  storage,
  tariffs,
  vehicles,
];

export const ALL_TABLES = SUBJECTS.flatMap((subject): unknown[] => Object.values(subject)).filter((value) =>
  is(value, PgTable),
);

export const USER_TABLES = ALL_TABLES.filter(
  (table): table is PgTable & { userId: PgColumn } => 'userId' in table,
);
