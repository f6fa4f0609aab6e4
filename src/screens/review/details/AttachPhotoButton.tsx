import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon';
import { Spinner } from '../../../components/Spinner';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyleHook } from '../../../theme/createStyleHook';
import { SPACING } from '../../../theme/metrics';
import { THUMBNAIL_SHAPE } from '../../shared/ReceiptThumbnail';

interface AttachPhotoButtonProps {
  isLoading: boolean;
  onPress(): void;
}

export function AttachPhotoButton({
  isLoading,
  onPress,
}: AttachPhotoButtonProps): ReactNode {
  const { t } = useTranslation('review');
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('photo.attach')}
      aria-busy={isLoading}
      onPress={onPress}
      style={styles.button}
    >
      {isLoading ? (
        <Spinner color="primary" />
      ) : (
        <Icon icon={ImagePlus} color="primary" />
      )}
      <Text variant="smallStrong" color="primary" maxFontSizeMultiplier={1.4}>
        {t('photo.label')}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    ...THUMBNAIL_SHAPE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    backgroundColor: colors.primaryContainer,
  },
}));
