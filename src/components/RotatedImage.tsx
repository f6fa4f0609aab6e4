import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { PhotoRotation } from '../domain/records/bill';

interface RotatedImageProps {
  uri: string;
  rotation: PhotoRotation;
  /** The size after the rotation. */
  width: number;
  height: number;
}

export function RotatedImage({
  uri,
  rotation,
  width,
  height,
}: RotatedImageProps): ReactNode {
  const imageSize =
    rotation % 180 === 0 ? { width, height } : { width: height, height: width };
  return (
    <View style={[styles.frame, { width, height }]}>
      <Image
        accessibilityIgnoresInvertColors
        source={{ uri }}
        style={[imageSize, { transform: [{ rotate: `${rotation}deg` }] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
});
