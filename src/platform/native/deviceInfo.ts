import {
  getApplicationName,
  getSystemName,
  getVersion,
} from 'react-native-device-info';
import type {DeviceInfo} from '../adapters';

export const deviceInfo: DeviceInfo = {
  getEdition: () =>
    `${getApplicationName()} ${getVersion()} (${getSystemName()})`,
};
