import DeviceInfo from 'react-native-device-info';

export const appVersion = (): string =>
  `${DeviceInfo.getVersion()} (${DeviceInfo.getBuildNumber()})`;
