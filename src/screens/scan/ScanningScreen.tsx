import { useFocusEffect } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactNode, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/layout/Screen';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { scanClosed, selectActiveScan } from '../../store/scan/scanSlice';
import { resumeScan } from '../../store/scan/scanThunks';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { useScanFlow } from '../shared/useScanFlow';
import { ScanFailurePanel } from './ScanFailurePanel';
import { ScanPhoto } from './ScanPhoto';
import { ScanProgress } from './ScanProgress';

/** Displays the active scan. Leaving closes it, so that a late result is ignored. */
export function ScanningScreen({
  navigation,
}: StackScreenProps<'Scanning'>): ReactNode {
  const { t } = useTranslation('scan');
  const dispatch = useAppDispatch();
  const { openReview } = useScanFlow();
  const scan = useAppSelector(selectActiveScan);

  useEffect(() => {
    return () => {
      dispatch(scanClosed());
    };
  }, [dispatch]);
  useFocusEffect(
    useCallback(() => {
      void dispatch(resumeScan());
    }, [dispatch]),
  );
  useEffect(() => {
    if (scan?.status === 'succeeded') {
      openReview();
    } else if (scan?.status === 'scanQuota') {
      navigation.navigate('Premium', { reason: 'scans' });
    }
  }, [navigation, openReview, scan?.status]);

  if (scan === null) {
    return <Screen />;
  }

  function returnToCamera(): void {
    navigation.popTo('Capture');
  }

  const { imageBase64, status } = scan;
  const hasFailed = status !== 'running' && status !== 'succeeded';
  return (
    <Screen
      footer={
        hasFailed ? (
          <ScanFailurePanel failure={status} />
        ) : (
          <ScanProgress onCancel={returnToCamera} />
        )
      }
    >
      <ScanPhoto imageBase64={imageBase64} isScanning={!hasFailed} />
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
  backButton: { position: 'absolute', top: SPACING.xs, left: SCREEN_MARGIN },
});
