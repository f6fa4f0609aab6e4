import { useFocusEffect } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactNode, useCallback, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { FOOTER_OVERLAP } from '../../components/layout/insets';
import { Screen } from '../../components/layout/Screen';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { scanClosed, selectActiveScan } from '../../store/scan/scanSlice';
import { resumeScan } from '../../store/scan/scanThunks';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { useScanFlow } from '../shared/useScanFlow';
import { ScanFailurePanel } from './ScanFailurePanel';
import { ScanLine } from './ScanLine';
import { ScanProgress } from './ScanProgress';

const BACKDROP_BLUR_RADIUS = 40;

/** Displays the active scan. Leaving closes it, so that a late result is ignored. */
export function ScanningScreen({
  navigation,
}: StackScreenProps<'Scanning'>): ReactNode {
  const { t } = useTranslation('scan');
  const dispatch = useAppDispatch();
  const { openReview } = useScanFlow();
  const { status, imageBase64 } = useAppSelector(selectActiveScan) ?? {};
  const source = useMemo(
    () => ({ uri: `data:image/jpeg;base64,${imageBase64}` }),
    [imageBase64],
  );

  useEffect(() => () => void dispatch(scanClosed()), [dispatch]);
  useFocusEffect(useCallback(() => void dispatch(resumeScan()), [dispatch]));
  useEffect(() => {
    if (status === 'succeeded') {
      openReview();
    } else if (status === 'scanQuota') {
      navigation.navigate('Premium', { reason: 'scans' });
    }
  }, [navigation, openReview, status]);

  if (status === undefined) {
    return <Screen />;
  }

  function returnToCamera(): void {
    navigation.popTo('Capture');
  }

  const hasFailed = status !== 'running' && status !== 'succeeded';
  return (
    <Screen
      backdrop={
        <Image
          source={source}
          blurRadius={BACKDROP_BLUR_RADIUS}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
      }
      footer={
        hasFailed ? (
          <ScanFailurePanel failure={status} />
        ) : (
          <ScanProgress onCancel={returnToCamera} />
        )
      }
    >
      <View style={styles.frame}>
        <Image
          accessible
          aria-label={t('scanning.photo')}
          source={source}
          resizeMode="contain"
          style={[styles.photo, hasFailed && styles.dimmed]}
        />
        {!hasFailed && <ScanLine />}
      </View>
      {hasFailed && (
        <View style={styles.backButton}>
          <IconButton
            icon={ChevronLeft}
            label={t('scanning.backToCamera')}
            variant="overlay"
            onPress={returnToCamera}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  backdrop: { opacity: 0.25 },
  frame: {
    flex: 1,
    margin: SCREEN_MARGIN,
    marginBottom: FOOTER_OVERLAP + SCREEN_MARGIN,
  },
  photo: { flex: 1 },
  dimmed: { opacity: 0.7 },
  backButton: { position: 'absolute', top: SPACING.xs, left: SCREEN_MARGIN },
});
