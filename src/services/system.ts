/** Small capabilities of the operating system. */
import type { Language } from '../domain/language';

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
}

export interface Connectivity {
  /** Calls `listener` with the current state and at each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface Lifecycle {
  /** Calls `listener` when the app enters or leaves the foreground. Returns the unsubscribe function. */
  subscribe(listener: (isForeground: boolean) => void): () => void;
}

export interface Locale {
  getLanguage(): Language;
  getCurrency(): string;
}

export interface DatePickerProps {
  isVisible: boolean;
  /** `YYYY-MM-DD`, as is the argument of `onConfirm`. */
  date: string;
  language: Language;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(date: string): void;
  onCancel(): void;
}

/** The system share sheet. A call also resolves when the user dismisses it. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  /** `content` is written as UTF-8. */
  shareFile(file: {
    name: string;
    mimeType: string;
    content: string;
  }): Promise<void>;
}

export interface Haptics {
  trigger(feedback: 'selection' | 'impact' | 'success'): void;
}

export type LinkTarget =
  'systemSettings' | 'subscriptions' | 'terms' | 'privacy';

export interface Links {
  open(target: LinkTarget): Promise<void>;
}

export interface SplashScreen {
  hide(): Promise<void>;
}
