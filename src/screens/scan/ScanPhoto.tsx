import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { FOOTER_OVERLAP } from '../../components/layout/insets';
import {
  MIN_TOUCH_SIZE,
  RADIUS,
  SCREEN_MARGIN,
  SPACING,
} from '../../theme/metrics';
import { ScanLine } from './ScanLine';

/** That of a phone's camera. A blurred copy fills the card around a photo of another shape. */
const ASPECT_RATIO = 3 / 4;
const BLUR_RADIUS = 12;
/** Keeps the card clear of the back button that a failed scan has. */
const FAILURE_MARGIN = SCREEN_MARGIN + MIN_TOUCH_SIZE + SPACING.lg;

interface ScanPhotoProps {
  imageBase64: string;
  isScanning: boolean;
}

export function ScanPhoto({
  imageBase64,
  isScanning,
}: ScanPhotoProps): ReactNode {
  const { t } = useTranslation('scan');
  const margin = isScanning ? SCREEN_MARGIN : FAILURE_MARGIN;
  const maxWidth = useWindowDimensions().width - 2 * margin;
  const source = useMemo(
    () => ({ uri: `data:image/jpeg;base64,${imageBase64}` }),
    [imageBase64],
  );
  return (
    <View style={styles.frame}>
      <View style={[styles.card, { maxHeight: maxWidth / ASPECT_RATIO }]}>
        <Image
          aria-hidden
          source={source}
          blurRadius={BLUR_RADIUS}
          style={StyleSheet.absoluteFill}
        />
        <Image
          accessible
          aria-label={t('scanning.photo')}
          source={source}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
        {isScanning && <ScanLine />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: SPACING.xs,
    marginBottom: FOOTER_OVERLAP + SCREEN_MARGIN,
  },
  card: {
    flex: 1,
    aspectRatio: ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: RADIUS.summaryCard,
  },
});
