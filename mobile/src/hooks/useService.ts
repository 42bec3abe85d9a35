import type { ServiceInfo } from '@mileage/core/schemas';
import { useCallback } from 'react';
import { useCall } from './data';
import { useLoaded } from './useLoaded';

/** How the server is set up. */
export function useService(): ReturnType<typeof useLoaded<ServiceInfo>> {
  const call = useCall();
  return useLoaded(useCallback(() => call('getService'), [call]));
}
