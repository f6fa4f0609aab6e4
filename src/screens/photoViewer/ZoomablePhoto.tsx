import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';
import { RotatedImage } from '../../components/RotatedImage';
import type { PhotoRotation } from '../../domain/records/bill';

/** The photo's width at full zoom, in frame widths, so that a long receipt also becomes legible. */
const MAX_ZOOM_WIDTH = 3;

/** A phone decodes a file at its view's size, so the view is laid out this many times larger and scaled down. */
const LAYOUT_SCALE = 3;

interface ZoomablePhotoProps {
  uri: string;
  rotation: PhotoRotation;
  /** After the rotation. */
  aspectRatio: number;
}

/** Fills its parent with a photo that zooms on a pinch or a double tap. */
export function ZoomablePhoto({
  uri,
  rotation,
  aspectRatio,
}: ZoomablePhotoProps): ReactNode {
  const { t } = useTranslation('review');
  const [frame, setFrame] = useState<LayoutRectangle>({
    x: 0,
    y: 0,
    width: 0,
    height: 0,
  });
  const size = fitContainer(aspectRatio, frame);
  return (
    <View
      accessible
      role="img"
      aria-label={t('photo.title')}
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      style={styles.frame}
    >
      {size.width > 0 && (
        <ResumableZoom
          key={rotation}
          extendGestures
          maxScale={(MAX_ZOOM_WIDTH * frame.width) / size.width}
        >
          <View style={[styles.photo, size]}>
            <RotatedImage
              uri={uri}
              rotation={rotation}
              width={size.width * LAYOUT_SCALE}
              height={size.height * LAYOUT_SCALE}
            />
          </View>
        </ResumableZoom>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  photo: {
    alignItems: 'center',
    justifyContent: 'center',
    transform: [{ scale: 1 / LAYOUT_SCALE }],
  },
});
