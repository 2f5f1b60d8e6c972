import {createStore} from 'zustand/vanilla';
import type {StoreApi} from 'zustand/vanilla';

export interface Connectivity {
  isOnline: boolean;
  /** Set when a request fails on a connected network. A network change or a retry clears it. */
  isCatalogUnreachable: boolean;
}

export function createConnectivityStore(): StoreApi<Connectivity> {
  return createStore<Connectivity>(() => ({isOnline: true, isCatalogUnreachable: false}));
}
