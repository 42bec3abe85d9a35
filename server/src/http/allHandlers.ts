import { accountHandlers } from '../accounts/handlers';
import { authHandlers } from '../auth/handlers';
import { addressHandlers } from '../addresses/handlers';
import { chargingHandlers } from '../charging/handlers';
import { entitlementHandlers } from '../entitlements/handlers';
import { linkHandlers } from '../links/handlers';
import { logHandlers } from '../log/handlers';
import { placeHandlers } from '../places/handlers';
import { profileHandlers } from '../profiles/handlers';
import { ruleHandlers } from '../rules/handlers';
import { tariffHandlers } from '../tariffs/handlers';
import { vehicleHandlers } from '../vehicles/handlers';
import type { AllHandlers } from './handler';

export const allHandlers: AllHandlers = {
  ...accountHandlers,
  ...authHandlers,
  ...addressHandlers,
  ...chargingHandlers,
  ...entitlementHandlers,
  ...linkHandlers,
  ...logHandlers,
  ...placeHandlers,
  ...profileHandlers,
  ...ruleHandlers,
  ...tariffHandlers,
  ...vehicleHandlers,
};
