/** A changed element is in both: its old version removed, its new one added. */
export interface ListChanges<Element> {
  added: Element[];
  removed: Element[];
}

/**
 * Creates a selector that updates its last result with the changes in a list,
 * so that saving one record does not recompute over thousands. The result of
 * `applyChanges` must depend only on the list's contents, not on its history.
 */
export function createIncrementalSelector<State, Element, Result>(
  selectList: (state: State) => readonly Element[],
  emptyResult: Result,
  applyChanges: (result: Result, changes: ListChanges<Element>) => Result,
): (state: State) => Result {
  let previousList: readonly Element[] = [];
  let result = emptyResult;
  return state => {
    const list = selectList(state);
    if (list !== previousList) {
      result = applyChanges(result, diffLists(previousList, list));
      previousList = list;
    }
    return result;
  };
}

/** Treats all that lies between the common prefix and the common suffix as changed. */
function diffLists<Element>(
  previous: readonly Element[],
  next: readonly Element[],
): ListChanges<Element> {
  const maxCommonLength = Math.min(previous.length, next.length);
  let prefixLength = 0;
  while (
    prefixLength < maxCommonLength &&
    previous[prefixLength] === next[prefixLength]
  ) {
    prefixLength++;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxCommonLength &&
    previous[previous.length - 1 - suffixLength] ===
      next[next.length - 1 - suffixLength]
  ) {
    suffixLength++;
  }
  return {
    added: next.slice(prefixLength, next.length - suffixLength),
    removed: previous.slice(prefixLength, previous.length - suffixLength),
  };
}
