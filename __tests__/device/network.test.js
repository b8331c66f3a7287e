import NetInfo from '@react-native-community/netinfo';
import { createNetwork } from '@device/network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

describe('network', () => {
  test('disables the reachability request to a third-party host', () => {
    createNetwork();

    const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
    expect(reachabilityShouldRun()).toBe(false);
  });

  test.each([
    [true, true],
    [null, true],
    [false, false],
  ])('maps isConnected %s to isOnline %s', (isConnected, expectedIsOnline) => {
    NetInfo.addEventListener.mockImplementation(reportState =>
      reportState({ isConnected }),
    );
    const listener = jest.fn();

    createNetwork().subscribe(listener);

    expect(listener).toHaveBeenCalledWith(expectedIsOnline);
  });
});
