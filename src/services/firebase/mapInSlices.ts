export const SLICE_LENGTH = 25;

/**
 * Like `elements.map`, but yields to the event loop before each slice, so that a
 * tap need not wait for all of them. A single slice runs without a timer, which
 * Android pauses while the app is in the background.
 */
export async function mapInSlices<Element, Result>(
  elements: readonly Element[],
  mapElement: (element: Element) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const [index, element] of elements.entries()) {
    if (elements.length > SLICE_LENGTH && index % SLICE_LENGTH === 0) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
    }
    results.push(mapElement(element));
  }
  return results;
}
