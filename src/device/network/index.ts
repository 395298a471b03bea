import NetInfo from '@react-native-community/netinfo';
import type { Network } from './port';

// By default NetInfo tests the connection against one of Google's addresses.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  isOnline: async () => (await NetInfo.fetch()).isConnected !== false,
  watch(listener) {
    let wasConnected: boolean | null | undefined;
    // NetInfo also calls at once, and for details such as the strength of the signal.
    return NetInfo.addEventListener(({ isConnected }) => {
      if (wasConnected !== undefined && wasConnected !== isConnected) listener();
      wasConnected = isConnected;
    });
  },
};
