import { getFSInfo } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { getFreeDiskStorage, isTablet } from 'react-native-device-info';
import { deviceInfo } from '@device/deviceInfo';

jest.mock('@dr.pogodin/react-native-fs', () => ({ getFSInfo: jest.fn() }));
jest.mock('react-native-device-info', () => ({
  getFreeDiskStorage: jest.fn(),
  isTablet: jest.fn(),
}));
jest.mock('react-native-localize', () => ({}));

describe('deviceInfo.getFreeStorageBytes', () => {
  test.each([
    ['leaves out the system partition', 900, 80],
    ['leaves out the blocks reserved for root', 80, 208],
    ['ignores the error value -1', -1, 80],
  ])('%s', async (_name, deviceInfoBytes, freeSpace) => {
    getFreeDiskStorage.mockResolvedValue(deviceInfoBytes);
    getFSInfo.mockResolvedValue({ freeSpace });

    expect(await deviceInfo.getFreeStorageBytes()).toBe(80);
  });
});

describe('deviceInfo.getDeviceKind', () => {
  test.each([
    ['ipad', 'ios', true],
    ['tablet', 'android', true],
    ['phone', 'ios', false],
  ])('returns %s on %s when isTablet is %s', (expectedKind, os, isLarge) => {
    jest.replaceProperty(Platform, 'OS', os);
    isTablet.mockReturnValue(isLarge);

    expect(deviceInfo.getDeviceKind()).toBe(expectedKind);
  });
});
