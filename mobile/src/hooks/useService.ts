import type { ServiceInfo } from '@mileage/core/schemas';
import { useCallback } from 'react';
import { useCall, useSession } from './data';
import { type Loaded, useLoaded } from './useLoaded';

/** How the server is set up. The sample has no server, so its value is null. */
export function useService(): Loaded<ServiceInfo | null> {
  const call = useCall();
  const inSample = useSession().status === 'sample';
  return useLoaded(useCallback(async () => (inSample ? null : call('getService')), [call, inSample]));
}
