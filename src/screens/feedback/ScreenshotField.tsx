import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/lists/ListCard';
import { ListRow } from '../../components/lists/ListRow';
import { Spinner } from '../../components/Spinner';
import { useAsyncAction } from '../../components/useAsyncAction';
import {
  pickScreenshot,
  type Screenshot,
} from '../../store/feedback/feedbackThunks';
import { useAppDispatch } from '../../store/hooks';
import { PhotoErrorBanner } from '../shared/PhotoErrorBanner';
import { THUMBNAIL_SHAPE } from '../shared/ReceiptThumbnail';

interface ScreenshotFieldProps {
  screenshot: Screenshot | null;
  isDisabled: boolean;
  onChange(screenshot: Screenshot | null): void;
}

export function ScreenshotField({
  screenshot,
  isDisabled,
  onChange,
}: ScreenshotFieldProps): ReactNode {
  const { t } = useTranslation(['feedback', 'common']);
  const dispatch = useAppDispatch();
  const pick = useAsyncAction(async () =>
    onChange(await dispatch(pickScreenshot())),
  );
  return (
    <>
      <ListCard>
        {screenshot === null ? (
          <ListRow
            leading={<IconTile icon={ImagePlus} />}
            title={t('screenshot.add')}
            subtitle={t('common:optional')}
            trailing={pick.isPending && <Spinner />}
            onPress={isDisabled ? undefined : pick.run}
          />
        ) : (
          <ListRow
            leading={
              <Image
                source={{
                  uri: `data:image/jpeg;base64,${screenshot.imageBase64}`,
                }}
                style={THUMBNAIL_SHAPE}
              />
            }
            title={t('screenshot.attached')}
            trailing={
              <IconButton
                icon={X}
                label={t('screenshot.remove')}
                variant="plain"
                isDisabled={isDisabled}
                onPress={() => onChange(null)}
              />
            }
          />
        )}
      </ListCard>
      <PhotoErrorBanner error={pick.error} onClose={pick.clearError} />
    </>
  );
}
