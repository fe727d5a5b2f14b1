import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

export function subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void {
  let needsInitialState = true;
  const subscription = addNetworkStateListener(({ isInternetReachable = false }) => {
    needsInitialState = false;
    listener(isInternetReachable);
  });
  getNetworkStateAsync().then(
    ({ isInternetReachable = false }) => needsInitialState && listener(isInternetReachable),
    () => needsInitialState && listener(false),
  );
  return () => {
    needsInitialState = false;
    subscription.remove();
  };
}
