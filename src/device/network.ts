import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import type { NetworkPort } from "@/src/ports/network";

/** When the phone cannot tell, a request is worth trying. */
const mayBeOnline = (state: NetworkState): boolean => state.isConnected !== false;

export const network: NetworkPort = {
  isOnline: () => getNetworkStateAsync().then(mayBeOnline),
  onChange(listener) {
    const subscription = addNetworkStateListener((state) => listener(mayBeOnline(state)));
    return () => subscription.remove();
  },
};
