import { useNavigation } from '@react-navigation/native';
import ImageOff from 'lucide-react-native/icons/image-off';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { RotatedImage } from '../../components/RotatedImage';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { StackNavigation, StackParamList } from '../../navigation/routes';
import { createStyleHook } from '../../theme/createStyleHook';
import { SPACING } from '../../theme/metrics';
import { usePhotoUri } from './usePhotoUri';

export const THUMBNAIL_SHAPE = { width: 60, height: 76, borderRadius: 12 };

/** A receipt's photo, which opens the photo viewer. */
export function ReceiptThumbnail({
  photoKey,
  rotation,
}: StackParamList['PhotoViewer']): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation<StackNavigation>();
  const photo = usePhotoUri(photoKey);

  if (photo.status === 'loading') {
    return <Skeleton {...THUMBNAIL_SHAPE} />;
  }
  if (photo.status === 'unavailable') {
    return (
      <Touchable
        aria-label={t('photo.unavailable')}
        onPress={photo.retry}
        style={styles.thumbnail}
      >
        <Icon icon={ImageOff} color="onSurfaceVariant" />
        <Text
          variant="smallStrong"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={1.2}
        >
          {t('photo.retry')}
        </Text>
      </Touchable>
    );
  }
  return (
    <Touchable
      aria-label={t('photo.open')}
      onPress={() => navigation.navigate('PhotoViewer', { photoKey, rotation })}
      style={styles.thumbnail}
    >
      <RotatedImage
        uri={photo.uri}
        rotation={rotation}
        width={THUMBNAIL_SHAPE.width}
        height={THUMBNAIL_SHAPE.height}
      />
      <View style={styles.zoomBadge}>
        <Icon icon={Maximize2} size={12} color="onPhotoOverlay" />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  thumbnail: {
    ...THUMBNAIL_SHAPE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    overflow: 'hidden',
    backgroundColor: colors.surfaceVariant,
  },
  zoomBadge: {
    position: 'absolute',
    right: SPACING.xs,
    bottom: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: SPACING.sm,
    backgroundColor: colors.photoOverlay,
  },
}));
