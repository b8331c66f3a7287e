import { getFSInfo } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import {
  getFreeDiskStorage,
  getModel,
  getVersion,
  isTablet,
} from 'react-native-device-info';
import { getLocales, getTimeZone } from 'react-native-localize';

export const deviceInfo = {
  /**
   * On Android both libraries overstate what an app can write: device-info adds the system
   * partition (and returns -1 on error), and react-native-fs adds the blocks reserved for root.
   */
  async getFreeStorageBytes() {
    const [availableBytes, { freeSpace }] = await Promise.all([
      getFreeDiskStorage(),
      getFSInfo(),
    ]);
    return availableBytes < 0 ? freeSpace : Math.min(availableBytes, freeSpace);
  },

  getDeviceKind() {
    if (!isTablet()) {
      return 'phone';
    }
    return Platform.OS === 'ios' ? 'ipad' : 'tablet';
  },

  // The model, because iOS gives the owner's name for a device only to entitled apps.
  getDeviceName: getModel,
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  getTimeZone,
  getAppVersion: getVersion,
};
