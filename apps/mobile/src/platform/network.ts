import NetInfo from '@react-native-community/netinfo';

/** A cue to try the server again. Only our own requests can tell whether it is reachable. */
export const onNetworkChange = (listener: () => void): (() => void) => {
  let known: string | undefined;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    // NetInfo also reports the state at subscription, and every change of signal strength.
    const network = `${type}:${String(isConnected)}`;
    const hasChanged = known !== undefined && known !== network;
    known = network;
    if (hasChanged) listener();
  });
};
