import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";

/** Reports whether the device has a network, now and at each change. Returns what stops it. */
export function watchNetwork(onChange: (isConnected: boolean) => void): () => void {
  // Not `isInternetReachable`: the server may be on a network that has no way out.
  const report = ({ isConnected }: NetworkState) => onChange(isConnected !== false);
  let wantsFirstReading = true;
  const subscription = addNetworkStateListener((state) => {
    wantsFirstReading = false;
    report(state);
  });
  getNetworkStateAsync().then(
    (state) => wantsFirstReading && report(state),
    () => undefined,
  );
  return () => {
    wantsFirstReading = false;
    subscription.remove();
  };
}
