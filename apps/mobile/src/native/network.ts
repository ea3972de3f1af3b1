import NetInfo from '@react-native-community/netinfo';

// By default NetInfo probes a Google address. Whether our own server answers is all that matters.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const watchConnection = (onChange: (isConnected: boolean) => void) =>
  NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
