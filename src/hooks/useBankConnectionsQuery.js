import {api, useListBankConnectionsQuery} from '../api';

const POLLING_INTERVAL_MS = 2000;

/** Polls during a sync, in case the WebSocket is disconnected. */
export function useBankConnectionsQuery() {
  const {data} = api.endpoints.listBankConnections.useQueryState();
  const isSyncing = data?.some(({syncStatus}) => syncStatus === 'syncing');
  return useListBankConnectionsQuery(undefined, {
    pollingInterval: isSyncing ? POLLING_INTERVAL_MS : 0,
  });
}
