import Sparkles from 'lucide-react-native/icons/sparkles';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/layout/Row';
import { FREE_SCAN_COUNT } from '../../domain/limits';
import { useAppSelector } from '../../store/hooks';
import { selectRemainingScanCount } from '../../store/premium/premiumSelectors';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';

interface CaptureHeaderProps {
  isCameraReady: boolean;
  isFlashOn: boolean;
  onToggleFlash(): void;
  onClose(): void;
}

export function CaptureHeader({
  isCameraReady,
  isFlashOn,
  onToggleFlash,
  onClose,
}: CaptureHeaderProps): ReactNode {
  const { t } = useTranslation(['scan', 'common']);
  const remaining = useAppSelector(selectRemainingScanCount);
  return (
    <Row justify="space-between" style={styles.header}>
      <IconButton
        icon={X}
        label={t('common:actions.close')}
        variant="overlay"
        onPress={onClose}
      />
      {remaining === null ? (
        <Badge icon={Sparkles} label={t('capture.unlimitedScans')} />
      ) : (
        <Badge
          tone="warning"
          label={t('capture.remainingScans', {
            remaining,
            total: FREE_SCAN_COUNT,
          })}
        />
      )}
      <IconButton
        icon={isFlashOn ? Zap : ZapOff}
        label={t(isFlashOn ? 'capture.turnFlashOff' : 'capture.turnFlashOn')}
        variant="overlay"
        isDisabled={!isCameraReady}
        onPress={onToggleFlash}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs },
});
