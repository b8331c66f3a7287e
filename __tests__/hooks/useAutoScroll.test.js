import { act, renderHook } from '@testing-library/react-native';
import { useAutoScroll } from '@hooks/useAutoScroll';

const VIEWPORT_HEIGHT = 400;

let result;
let scrollToEnd;

function emitScroll({ offset, contentHeight = 1000 }) {
  const nativeEvent = {
    contentOffset: { y: offset },
    contentSize: { height: contentHeight },
    layoutMeasurement: { height: VIEWPORT_HEIGHT },
  };
  return act(() => result.current.listProps.onScroll({ nativeEvent }));
}

beforeEach(async () => {
  ({ result } = await renderHook(() => useAutoScroll(true)));
  scrollToEnd = jest.fn();
  result.current.listProps.ref.current = { scrollToEnd };
  await emitScroll({ offset: 600 });
});

test('scrolls to the end when the content grows', () => {
  result.current.listProps.onContentSizeChange();

  expect(scrollToEnd).toHaveBeenCalled();
});

test('keeps its position after the user scrolls up', async () => {
  await emitScroll({ offset: 300 });

  result.current.listProps.onContentSizeChange();

  expect(scrollToEnd).not.toHaveBeenCalled();
});

test('follows again when the user returns to the end', async () => {
  await emitScroll({ offset: 300 });

  await emitScroll({ offset: 590 });

  expect(result.current.isFollowing).toBe(true);
});

test('keeps following when a change of content lowers the offset', async () => {
  await emitScroll({ offset: 300, contentHeight: 900 });

  expect(result.current.isFollowing).toBe(true);
});
