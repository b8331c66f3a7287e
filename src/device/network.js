import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  // NetInfo polls a Google host by default, and Windrow talks only to its own server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while unknown. A request then finds out, so that counts as online.
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected }) =>
        listener(isConnected !== false),
      ),
  };
}
