import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { useAppSelector } from '../../store/hooks';
import { selectPreferences } from '../../store/preferences/preferenceSelectors';
import { createStyleHook } from '../../theme/createStyleHook';
import { RADIUS } from '../../theme/metrics';

/** The user's initial or, without a display name, a neutral figure. */
export function ProfileAvatar({ size }: { size: number }): ReactNode {
  const styles = useStyles();
  const { displayName } = useAppSelector(selectPreferences);
  return displayName === '' ? (
    <View style={[styles.placeholder, { width: size, height: size }]}>
      <Icon icon={UserRound} size={size / 2} color="primary" />
    </View>
  ) : (
    <Avatar person={{ name: displayName, colorIndex: null }} size={size} />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
