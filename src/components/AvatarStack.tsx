import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../theme/createStyleHook';
import { RADIUS, SPACING } from '../theme/metrics';
import { Avatar, type AvatarPerson } from './Avatar';
import { Text } from './Text';

const AVATAR_SIZE = 22;
const RING_WIDTH = 2;
const OVERLAP = 7;

interface AvatarStackProps {
  people: readonly AvatarPerson[];
  /** With more people than this, the last position counts the rest, as in `+5`. */
  maxCount?: number;
}

/** Screen readers read the names as part of the enclosing button. */
export function AvatarStack({
  people,
  maxCount = 8,
}: AvatarStackProps): ReactNode {
  const styles = useStyles();
  const visibleCount = people.length > maxCount ? maxCount - 1 : people.length;
  return (
    <View
      // View flattening would discard the label.
      collapsable={false}
      aria-label={people.map(({ name }) => name).join(', ')}
      style={styles.stack}
    >
      {people.slice(0, visibleCount).map((person, index) => (
        <View key={index} style={styles.ring}>
          <Avatar person={person} size={AVATAR_SIZE} />
        </View>
      ))}
      {visibleCount < people.length && (
        <View style={styles.ring}>
          <View style={styles.remainder}>
            <Text
              variant="tab"
              color="onSurfaceVariant"
              maxFontSizeMultiplier={1}
            >
              +{people.length - visibleCount}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  stack: { flexDirection: 'row', paddingLeft: OVERLAP - RING_WIDTH },
  ring: {
    marginLeft: -OVERLAP,
    padding: RING_WIDTH,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  remainder: {
    minWidth: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceVariant,
  },
}));
