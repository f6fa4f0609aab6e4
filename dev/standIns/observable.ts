export interface Observable<State> {
  get(): State;
  /** Merges `changes` into the state and calls the listeners. */
  set(changes: Partial<State>): void;
  /** Returns the unsubscribe function. */
  subscribe(listener: (state: State, previousState: State) => void): () => void;
}

export function createObservable<State extends object>(
  initialState: State,
): Observable<State> {
  const listeners = new Set<(state: State, previousState: State) => void>();
  let state = initialState;
  return {
    get: () => state,
    set(changes) {
      const previousState = state;
      const nextState = { ...state, ...changes };
      state = nextState;
      listeners.forEach(listener => listener(nextState, previousState));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
