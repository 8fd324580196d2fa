import NetInfo from '@react-native-community/netinfo';
import { useEffect, useState } from 'react';

// Left alone, NetInfo probes an address of Google's. Sync finds out for itself whether the server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const watchConnection = (listener: (isConnected: boolean) => void) =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));

/** The device's connection alone, for screens outside the signed-in tree. */
export function useOnline(): boolean {
  const [isConnected, setConnected] = useState(true);
  useEffect(() => watchConnection(setConnected), []);
  return isConnected;
}
