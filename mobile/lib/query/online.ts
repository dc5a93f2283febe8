import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const takeState = ({ isConnected }: NetworkState) => onlineManager.setOnline(isConnected !== false);

export const readConnection = () => getNetworkStateAsync().then(takeState, () => takeState({}));

/** Tells the query cache when the phone goes offline or the app to the background. Returns how to stop. */
export function followDevice(): () => void {
  const network = addNetworkStateListener(takeState);
  const app = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    // A suspended app misses network events.
    if (state === 'active') void readConnection();
  });
  return () => {
    network.remove();
    app.remove();
  };
}

const subscribe = (listener: () => void) => onlineManager.subscribe(listener);

/** False only when the phone says so. Online does not mean that the server answers. */
export const useOnline = () => useSyncExternalStore(subscribe, () => onlineManager.isOnline());
