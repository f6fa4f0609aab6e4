import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { Mutex } from 'async-mutex';
import type { Services } from '../services/Services';
import type { RootState } from './rootReducer';

/** The extra argument of thunks and listeners. */
export interface StoreDependencies extends Services {
  /** Held for each read-modify-write of local storage. */
  storageMutex: Mutex;
  /** Returns the store's one mutex of that name, for work that must not overlap. */
  getMutex(name: string): Mutex;
}

export type AppDispatch = ThunkDispatch<
  RootState,
  StoreDependencies,
  UnknownAction
>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StoreDependencies,
  UnknownAction
>;

export type StartListening = TypedStartListening<
  RootState,
  AppDispatch,
  StoreDependencies
>;
