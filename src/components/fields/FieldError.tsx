import type { ReactNode } from 'react';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

/** An inline error that screen readers announce. Renders nothing without a `message`. */
export function FieldError({
  message,
}: {
  message?: string | null;
}): ReactNode {
  useAnnouncement(message);
  return message ? (
    <Text role="alert" variant="caption" color="negative">
      {message}
    </Text>
  ) : null;
}
