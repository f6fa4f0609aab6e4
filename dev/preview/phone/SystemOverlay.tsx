import {
  type ReactElement,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import type { LinkTarget } from '../../../src/services/system';
import type { StandIns } from '../../standIns/createStandIns';

const BANNER_DURATION_MS = 5000;

const LINK_DESCRIPTIONS: Record<LinkTarget, string> = {
  systemSettings: 'the system settings',
  subscriptions: 'the store’s subscriptions',
  terms: 'the terms of use',
  privacy: 'the privacy policy',
};

/** Returns the last of `items` until it is dismissed or `timeoutMs` passes, and the dismiss function. */
function useLatestItem<Item>(
  items: Item[],
  timeoutMs?: number,
): [Item | undefined, () => void] {
  const [dismissedCount, setDismissedCount] = useState(0);
  useEffect(() => {
    if (timeoutMs !== undefined) {
      const timer = setTimeout(
        () => setDismissedCount(items.length),
        timeoutMs,
      );
      return () => clearTimeout(timer);
    }
  }, [items.length, timeoutMs]);
  return [
    items.slice(dismissedCount).at(-1),
    () => setDismissedCount(items.length),
  ];
}

/** Displays what a phone's system would: notifications, opened links and the share sheet. */
export function SystemOverlay({ settings, outputs }: StandIns): ReactElement {
  const state = useSyncExternalStore(outputs.subscribe, outputs.get);
  const [notification, dismissNotification] = useLatestItem(
    state.displayedNotifications,
  );
  const [link, dismissLink] = useLatestItem(
    state.openedLinks,
    BANNER_DURATION_MS,
  );
  const [text, dismissText] = useLatestItem(state.sharedTexts);
  const [file, dismissFile] = useLatestItem(state.sharedFiles);

  return (
    <>
      {notification && (
        // As on a phone, a notification from the open app only marks the status bar.
        <details className="notification-list">
          <summary aria-label="Notification list" />
          <button
            className="banner"
            onClick={() => {
              settings.set({ pressedNotification: notification.target });
              dismissNotification();
            }}
          >
            <strong>{notification.title}</strong>
            {notification.body}
          </button>
        </details>
      )}
      {link && (
        <button className="banner" onClick={dismissLink}>
          A phone opens {LINK_DESCRIPTIONS[link]} here.
        </button>
      )}
      {text && (
        <section className="share-sheet">
          <strong>Share</strong>
          <pre>{text}</pre>
          <footer>
            <button onClick={dismissText}>Close share sheet</button>
          </footer>
        </section>
      )}
      {file && (
        <section className="share-sheet">
          <strong>{file.name}</strong>
          <pre>{file.content}</pre>
          <footer>
            <a
              download={file.name}
              href={`data:${file.mimeType},${encodeURIComponent(file.content)}`}
            >
              Download
            </a>
            <button onClick={dismissFile}>Close share sheet</button>
          </footer>
        </section>
      )}
    </>
  );
}
