import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { hashKey, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import type { KeyValueStore } from '../interfaces/key-value-store';
import type { Diary } from '../storage/diary';
import { FORECAST_QUERY_KEY, getForecastQueryKey } from '../weather/query-keys';

/** Persists only the forecasts of the user's locations and queries with `meta: { isPersisted: true }`. */
export async function openQueryClient(storage: KeyValueStore, diary: Diary): Promise<QueryClient> {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { retry: false }, mutations: { networkMode: 'always' } },
  });
  queryClient.setQueryDefaults([FORECAST_QUERY_KEY], { gcTime: Infinity });
  const isLocationForecast = (queryHash: string): boolean =>
    diary.state.getState().locations.some(({ cell }) => hashKey(getForecastQueryKey(cell)) === queryHash);
  const options: PersistQueryClientOptions = {
    queryClient,
    persister: createAsyncStoragePersister({ storage, key: 'queries' }),
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      // The default drops a query whose last refresh failed, which is when its data is needed.
      shouldDehydrateQuery: ({ state, meta, queryHash }) =>
        state.data !== undefined && (meta?.isPersisted === true || isLocationForecast(queryHash)),
    },
  };
  // An unreadable cache is discarded by the library and downloaded again.
  await persistQueryClientRestore(options).catch(() => {});
  await queryClient.invalidateQueries();
  persistQueryClientSubscribe(options);
  return queryClient;
}
