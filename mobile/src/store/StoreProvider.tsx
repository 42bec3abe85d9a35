import type { CallApi } from '@mileage/core/api';
import { countrySchema, languageSchema } from '@mileage/core/schemas';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { Provider } from 'react-redux';
import { useAutoSync } from '../hooks/data/useAutoSync';
import { createSampleApi } from '../services/sampleApi';
import { clearSharedFiles } from '../services/share';
import { clearToken, readToken, saveToken } from '../services/tokenStore';
import { restoreSession } from './session';
import { type AppStore, createStore } from './store';

/** A sample from the device's own country, so that its units and rates are the visitor's. */
function createSample(): CallApi {
  return createSampleApi({
    country: countrySchema.catch('NL').parse(getLocales()[0].regionCode),
    language: languageSchema.catch('en-GB').parse(i18next.language),
    now: Date.now(),
  });
}

function createDeviceStore(): AppStore {
  const origin: string = Platform.OS === 'web' ? '' : Constants.expoConfig?.extra?.apiUrl;
  return createStore({
    api: { origin, backoffMs: 500 },
    storage: AsyncStorage,
    tokens: { read: readToken, write: saveToken, clear: clearToken },
    createSample,
    clearFiles: clearSharedFiles,
    now: () => Date.now(),
    newId: randomUUID,
  });
}

function AutoSync(): null {
  useAutoSync();
  return null;
}

export function StoreProvider({ children }: { children: ReactNode }): ReactElement {
  const [store] = useState(createDeviceStore);
  useEffect(() => void store.dispatch(restoreSession()), [store]);
  return (
    <Provider store={store}>
      <AutoSync />
      {children}
    </Provider>
  );
}
