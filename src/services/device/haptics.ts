import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../system';

const NATIVE_TYPE_BY_FEEDBACK = {
  selection: 'selection',
  impact: 'impactLight',
  success: 'notificationSuccess',
} as const;

export const haptics: Haptics = {
  trigger: feedback => trigger(NATIVE_TYPE_BY_FEEDBACK[feedback]),
};
