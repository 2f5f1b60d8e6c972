import {useCallback} from 'react';
import {useStore} from 'zustand';
import {getErrorCode} from '../utils/AppError';
import {useApp} from './AppContext';

export function useConnectivity() {
  const {connectivity} = useApp();
  const {isOnline, isCatalogUnreachable} = useStore(connectivity);

  /** Passes `catalogCall` through, and records an `unreachable` rejection for every screen. */
  const trackReachability = useCallback(
    <Result>(catalogCall: Promise<Result>) =>
      catalogCall.catch((error: unknown) => {
        if (getErrorCode(error) === 'unreachable')
          connectivity.setState({isCatalogUnreachable: true});
        throw error;
      }),
    [connectivity],
  );

  /** Returns undefined without a network, since only its return can help then. */
  function createRetryHandler(retry?: () => void): (() => void) | undefined {
    if (!isOnline) return undefined;
    return () => {
      connectivity.setState({isCatalogUnreachable: false});
      retry?.();
    };
  }

  return {isOffline: !isOnline || isCatalogUnreachable, trackReachability, createRetryHandler};
}
