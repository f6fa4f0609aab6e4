import ImageOff from 'lucide-react-native/icons/image-off';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Header } from '../../components/layout/Header';
import { useBottomPadding } from '../../components/layout/insets';
import { Screen } from '../../components/layout/Screen';
import { Spinner } from '../../components/Spinner';
import { StatusMessage } from '../../components/StatusMessage';
import { Text } from '../../components/Text';
import type { StackScreenProps } from '../../navigation/routes';
import { selectActiveDraft } from '../../store/editor/editorSelectors';
import { useAppSelector } from '../../store/hooks';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { useMeasuredPhoto } from '../shared/useMeasuredPhoto';
import { DraftPhotoActions } from './DraftPhotoActions';
import { ZoomablePhoto } from './ZoomablePhoto';

const NEXT_ROTATION = { 0: 90, 90: 180, 180: 270, 270: 0 } as const;

export function PhotoViewerScreen({
  navigation,
  route: { params },
}: StackScreenProps<'PhotoViewer'>): ReactNode {
  const { t } = useTranslation(['review', 'common']);
  const paddingBottom = useBottomPadding();
  const [rotation, setRotation] = useState(params.rotation);
  const photo = useMeasuredPhoto(params.photoKey, rotation);
  const draft = useAppSelector(selectActiveDraft);

  function closeIfFocused(): void {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Screen>
      <Header
        title={t('photo.title')}
        onClose={navigation.goBack}
        trailing={
          photo.status === 'ready' && (
            <IconButton
              icon={RotateCwSquare}
              label={t('viewer.rotate')}
              onPress={() => setRotation(NEXT_ROTATION[rotation])}
            />
          )
        }
      />
      <View style={[styles.content, { paddingBottom }]}>
        {photo.status === 'loading' && (
          <View style={styles.loading}>
            <Spinner size="large" />
            <Text color="onSurfaceVariant">{t('viewer.loading')}</Text>
          </View>
        )}
        {photo.status === 'unavailable' && (
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.message}
          >
            <StatusMessage
              icon={ImageOff}
              title={t('viewer.unavailableTitle')}
              message={t('viewer.unavailableMessage')}
            >
              <Button
                label={t('common:actions.tryAgain')}
                variant="tonal"
                onPress={photo.retry}
              />
            </StatusMessage>
          </ScrollView>
        )}
        {photo.status === 'ready' && (
          <>
            <ZoomablePhoto
              uri={photo.uri}
              rotation={rotation}
              aspectRatio={photo.aspectRatio}
            />
            <Text variant="caption" color="onSurfaceVariant" align="center">
              {t('viewer.hint')}
            </Text>
          </>
        )}
        {draft?.photoKey === params.photoKey && (
          <DraftPhotoActions draftId={draft.id} onChanged={closeIfFocused} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.md },
  loading: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
  message: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SCREEN_MARGIN,
  },
});
