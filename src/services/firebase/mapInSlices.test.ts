import { mapInSlices, SLICE_LENGTH } from './mapInSlices';

function createRange(length) {
  return Array.from({ length }, (_, index) => index);
}

afterEach(() => jest.useRealTimers());

test('the results equal those of `map`', async () => {
  const elements = createRange(2 * SLICE_LENGTH + 1);
  expect(await mapInSlices(elements, String)).toEqual(elements.map(String));
});

test('another task runs between two slices', async () => {
  const mapElement = jest.fn();
  const results = mapInSlices(createRange(2 * SLICE_LENGTH), mapElement);

  await new Promise(resolve => setTimeout(resolve, 0));

  expect(mapElement).toHaveBeenCalledTimes(SLICE_LENGTH);
  await results;
});

test('a single slice completes while timers are paused', async () => {
  jest.useFakeTimers();
  expect(await mapInSlices(createRange(SLICE_LENGTH), String)).toHaveLength(
    SLICE_LENGTH,
  );
});
