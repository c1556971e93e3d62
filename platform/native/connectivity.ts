import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { createStore } from "zustand/vanilla";
import type { Connectivity } from "../device";
import { device } from "./device";

/** Online means on any network: a crew's own server may be on one that has no internet. */
export function createConnectivity(): Connectivity {
  const online = createStore(() => true);
  const update = ({ isConnected }: NetworkState) => online.setState(isConnected !== false);
  const read = () => void getNetworkStateAsync().then(update);

  read();
  addNetworkStateListener(update);
  // A suspended app hears of no change.
  device.onForeground(read);

  return { isOnline: online.getState, onChange: online.subscribe };
}
