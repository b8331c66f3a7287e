import { act, render, renderHook, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import Dialog from '@components/ui/Dialog';
import Sheet from '@components/ui/Sheet';
import UiProvider from '@components/ui/UiProvider';
import '@config/i18n';
import { useConfirm } from '@hooks/useConfirm';
import { useErrorSnackbar } from '@hooks/useErrorSnackbar';
import { useSnackbar } from '@hooks/useSnackbar';
import { pressButton } from '../../support/pressByRole';

const renderOptions = { wrapper: UiProvider };

afterEach(() => {
  jest.useRealTimers();
});

describe('useConfirm', () => {
  let confirm;
  let onResult;

  beforeEach(async () => {
    confirm = (await renderHook(useConfirm, renderOptions)).result.current;
    onResult = jest.fn();
  });

  const requestConfirmation = () =>
    act(() => {
      confirm({ title: 'Delete?', confirmLabel: 'Delete' }).then(onResult);
    });

  test('confirms only the last of two requests', async () => {
    await requestConfirmation();
    await requestConfirmation();

    await pressButton('Delete');

    expect(onResult.mock.calls).toEqual([[false], [true]]);
  });

  test('resolves to false on Android Back', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await requestConfirmation();
    platform.restore();
    const [, handleBack] = addListener.mock.lastCall;

    await act(handleBack);

    expect(onResult).toHaveBeenCalledWith(false);
  });
});

test('a dialog hides the sheet under it from screen readers', async () => {
  await render(
    <>
      <Sheet title="Sheet" onClose={jest.fn()} />
      <Dialog title="Dialog" actions={[]} />
    </>,
    renderOptions,
  );

  expect(screen.getByRole('heading')).toHaveTextContent('Dialog');
});

test('a snackbar disappears after three seconds', async () => {
  jest.useFakeTimers();
  const { result } = await renderHook(useSnackbar, renderOptions);
  await act(() => result.current('Saved'));
  const snackbar = screen.getByText('Saved');

  await act(() => jest.advanceTimersByTime(3000));

  expect(snackbar).not.toBeOnTheScreen();
});

test('an error with no code gets general wording, not its message', async () => {
  const { result } = await renderHook(useErrorSnackbar, renderOptions);

  await act(() => result.current(new Error('SQLITE_FULL')));

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Something went wrong. Try again.',
  );
});
