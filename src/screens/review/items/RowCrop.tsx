import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { RotatedImage } from '../../../components/RotatedImage';
import { Skeleton } from '../../../components/Skeleton';
import type { BoundingBox, PhotoRotation } from '../../../domain/records/bill';
import { createStyleHook } from '../../../theme/createStyleHook';
import { RADIUS, SHEET_MARGIN, SPACING } from '../../../theme/metrics';
import { useMeasuredPhoto } from '../../shared/useMeasuredPhoto';
import { computeCropLayout, MIN_CROP_HEIGHT } from './computeCropLayout';

interface RowCropProps {
  photoKey: string;
  rotation: PhotoRotation;
  boundingBox: BoundingBox;
}

/** One item's row of the receipt photo, as wide as a sheet's content. Renders nothing if the photo is unavailable. */
export const RowCrop = memo(function RowCropContent({
  photoKey,
  rotation,
  boundingBox,
}: RowCropProps): ReactNode {
  const { t } = useTranslation('review');
  const styles = useStyles();
  const frameWidth = useWindowDimensions().width - 2 * SHEET_MARGIN;
  const source = useMeasuredPhoto(photoKey, rotation);

  if (source.status === 'unavailable') {
    return null;
  }
  if (source.status === 'loading') {
    return <Skeleton height={MIN_CROP_HEIGHT} borderRadius={RADIUS.field} />;
  }
  const { frameHeight, photo, outline } = computeCropLayout(
    boundingBox,
    source.aspectRatio,
    frameWidth,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={t('editor.crop')}
      style={[styles.frame, { height: frameHeight }]}
    >
      <View style={[styles.photo, photo]}>
        <RotatedImage
          uri={source.uri}
          rotation={rotation}
          width={photo.width}
          height={photo.height}
        />
      </View>
      <View style={[styles.outline, outline]} />
    </View>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: RADIUS.field,
    backgroundColor: colors.surfaceVariant,
  },
  photo: { position: 'absolute' },
  outline: {
    position: 'absolute',
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: SPACING.sm,
    // Dims the rest of the photo, at 60% opacity.
    boxShadow: `0 0 0 400px ${colors.surfaceVariant}99`,
  },
}));
