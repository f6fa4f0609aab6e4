import { act, renderHook } from '@testing-library/react-native';
import { PAGE_ROW_COUNT, usePagedRows } from './usePagedRows';

function renderPagedRows(totalRowCount) {
  const rows = Array.from({ length: totalRowCount }, (_, index) => index);
  const listRows = rowCount => rows.slice(0, rowCount);
  return renderHook(() => usePagedRows(listRows)).result;
}

test('a long list starts with one page', () => {
  expect(renderPagedRows(10_000).current.data).toHaveLength(PAGE_ROW_COUNT);
});

test('scrolling reaches the last row', () => {
  const result = renderPagedRows(2 * PAGE_ROW_COUNT + 1);

  act(() => result.current.onEndReached());
  act(() => result.current.onEndReached());

  expect(result.current.data).toHaveLength(2 * PAGE_ROW_COUNT + 1);
});

// FlashList reports the end again after each change of `data`.
test('the end of a complete list leaves its data unchanged', () => {
  const result = renderPagedRows(3);
  const { data } = result.current;

  act(() => result.current.onEndReached());

  expect(result.current.data).toBe(data);
});
