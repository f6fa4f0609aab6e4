import type { LocalNotification } from '../../src/services/notifications';
import type { Haptics, LinkTarget, Sharing } from '../../src/services/system';
import { createObservable, type Observable } from './observable';
import type { CallName } from './settings';

/** What the app has asked of the stand-ins, oldest first. */
export interface StandInOutputs {
  calls: CallName[];
  displayedNotifications: LocalNotification[];
  scheduledNotifications: (LocalNotification & { timestamp: number })[];
  sharedTexts: string[];
  sharedFiles: Parameters<Sharing['shareFile']>[0][];
  haptics: Parameters<Haptics['trigger']>[0][];
  openedLinks: LinkTarget[];
}

export type Outputs = Observable<StandInOutputs>;

export function createOutputs(): Outputs {
  return createObservable<StandInOutputs>({
    calls: [],
    displayedNotifications: [],
    scheduledNotifications: [],
    sharedTexts: [],
    sharedFiles: [],
    haptics: [],
    openedLinks: [],
  });
}

export function appendOutput<Key extends keyof StandInOutputs>(
  outputs: Outputs,
  key: Key,
  value: StandInOutputs[Key][number],
): void {
  outputs.set({ [key]: [...outputs.get()[key], value] });
}
