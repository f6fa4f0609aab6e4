import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getAvatarColor, ME_AVATAR_COLOR } from '../theme/colors';
import { RADIUS } from '../theme/metrics';
import { getInitial } from './getInitial';
import { Text } from './Text';

export interface AvatarPerson {
  name: string;
  /** A friend's `colorIndex`, or null for the user. */
  colorIndex: number | null;
}

interface AvatarProps {
  person: AvatarPerson;
  size?: number;
}

/** Decorative: the text beside it names the person. */
export function Avatar({
  person: { name, colorIndex },
  size = 40,
}: AvatarProps): ReactNode {
  const backgroundColor =
    colorIndex === null ? ME_AVATAR_COLOR : getAvatarColor(colorIndex);
  const fontSize = Math.max(11, Math.round(size * 0.38));
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor }]}
    >
      <Text
        variant="label"
        color="onAvatar"
        style={{ fontSize, lineHeight: size }}
      >
        {getInitial(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
