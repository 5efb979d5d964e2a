import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { createStore } from "zustand/vanilla";

import type { Flag } from "./flag";
import { deviceForeground } from "./foreground.device";

const online = createStore<boolean>(() => true);

// Only a definite "no" counts: reachability reads false on a LAN where the backend still answers.
const update = ({ isConnected }: NetworkState) => online.setState(isConnected !== false);
const read = () => void getNetworkStateAsync().then(update);

addNetworkStateListener(update);
// Changes are not reported while the app is suspended.
deviceForeground.subscribe(read);
read();

export const deviceOnline: Flag = online;
