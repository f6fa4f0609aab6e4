import ImageIcon from 'lucide-react-native/icons/image';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconSource } from '../../components/Icon';
import { useBottomPadding } from '../../components/layout/insets';
import { Row } from '../../components/layout/Row';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStyleHook } from '../../theme/createStyleHook';
import { RADIUS, SPACING } from '../../theme/metrics';

interface CaptureControlsProps {
  isCameraReady: boolean;
  /** True while a photo is being taken, chosen or encoded. */
  isBusy: boolean;
  onTakePhoto(): void;
  onChoosePhoto(): void;
  onEnterManually(): void;
}

export function CaptureControls({
  isCameraReady,
  isBusy,
  onTakePhoto,
  onChoosePhoto,
  onEnterManually,
}: CaptureControlsProps): ReactNode {
  const { t } = useTranslation(['scan', 'common']);
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  return (
    <Row style={[styles.controls, { paddingBottom }]}>
      <SideButton
        icon={ImageIcon}
        label={t('capture.choosePhoto')}
        onPress={onChoosePhoto}
      />
      <Touchable
        aria-label={t('capture.shutter')}
        aria-busy={isBusy}
        disabled={!isCameraReady || isBusy}
        onPress={onTakePhoto}
        style={[styles.shutter, !isCameraReady && styles.disabled]}
      >
        <View style={styles.shutterDisc}>
          {isBusy && <Spinner color="onAccent" />}
        </View>
      </Touchable>
      <SideButton
        icon={PencilLine}
        label={t('common:actions.enterManually')}
        onPress={onEnterManually}
      />
    </Row>
  );
}

interface SideButtonProps {
  icon: IconSource;
  label: string;
  onPress(): void;
}

function SideButton({ icon, label, onPress }: SideButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.sideButton}>
      <View style={styles.sideDisc}>
        <Icon icon={icon} size={22} color="onPhotoOverlay" />
      </View>
      <Text variant="captionStrong" color="onPhotoOverlay" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const DISC_STYLE = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: RADIUS.pill,
} as const;

const useStyles = createStyleHook(({ colors }) => ({
  controls: {
    marginTop: SPACING.lg,
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.lg,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.photoOverlay,
  },
  shutter: {
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 4,
    borderColor: colors.onPhotoOverlay,
  },
  shutterDisc: {
    ...DISC_STYLE,
    width: 64,
    height: 64,
    backgroundColor: colors.onPhotoOverlay,
  },
  disabled: { opacity: 0.35 },
  sideButton: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  sideDisc: {
    ...DISC_STYLE,
    width: 48,
    height: 48,
    backgroundColor: colors.surfaceVariant,
  },
}));
