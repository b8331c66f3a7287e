import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import SafeFrame from '@components/ui/SafeFrame';

test('pads its content by the height of the keyboard', async () => {
  await render(<SafeFrame testID="frame" />);
  await fireEvent(screen.getByTestId('frame'), 'layout', {
    persist: jest.fn(),
    nativeEvent: { layout: { y: 0, height: 844 } },
  });

  await act(() =>
    DeviceEventEmitter.emit('keyboardWillShow', {
      endCoordinates: { screenY: 544, height: 300 },
    }),
  );

  expect(screen.getByTestId('frame')).toHaveStyle({ paddingBottom: 300 });
});
