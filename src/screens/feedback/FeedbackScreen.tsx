import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { TextField } from '../../components/fields/TextField';
import { Header } from '../../components/layout/Header';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { ScreenScroll } from '../../components/layout/ScreenScroll';
import { SuccessScreen } from '../../components/layout/SuccessScreen';
import { Footnote } from '../../components/lists/Footnote';
import { Text } from '../../components/Text';
import { useAsyncAction } from '../../components/useAsyncAction';
import { validateFeedbackText } from '../../domain/feedbackText';
import { MAX_FEEDBACK_LENGTH } from '../../domain/limits';
import type { StackScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import {
  type Screenshot,
  sendFeedback,
} from '../../store/feedback/feedbackThunks';
import { useAppDispatch } from '../../store/hooks';
import { SPACING } from '../../theme/metrics';
import { DiscardGuard } from './DiscardGuard';
import { FeedbackFooter } from './FeedbackFooter';
import { ScreenshotField } from './ScreenshotField';

export function FeedbackScreen({
  navigation,
}: StackScreenProps<'Feedback'>): ReactNode {
  const { t } = useTranslation(['feedback', 'common']);
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const [text, setText] = useState('');
  const [screenshot, setScreenshot] = useState<Screenshot | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isSent, setIsSent] = useState(false);
  const errorReason = validateFeedbackText(text);
  const errorByReason = {
    empty: isSubmitted ? t('required') : null,
    tooLong: t('common:errors.tooLong', { maximum: MAX_FEEDBACK_LENGTH }),
  };

  const submission = useAsyncAction(async () => {
    setIsSubmitted(true);
    if (errorReason === null) {
      Keyboard.dismiss();
      await dispatch(sendFeedback(text, screenshot));
      haptics.trigger('success');
      setIsSent(true);
    }
  });

  function changeScreenshot(nextScreenshot: Screenshot | null): void {
    setScreenshot(nextScreenshot);
    // The last failure may have asked for this change.
    submission.clearError();
  }

  if (isSent) {
    return (
      <SuccessScreen
        title={t('sentTitle')}
        message={t('sentMessage')}
        onDone={navigation.goBack}
      />
    );
  }
  return (
    <Screen footer={<FeedbackFooter submission={submission} />}>
      <Header title={t('title')} onBack={navigation.goBack} />
      <ScreenScroll>
        <Text color="onSurfaceVariant">{t('intro')}</Text>
        <View style={styles.field}>
          <Row justify="space-between" canWrap>
            <Text variant="captionStrong" color="onSurfaceVariant">
              {t('message')}
            </Text>
            <Text
              variant="caption"
              color={
                errorReason === 'tooLong' ? 'negative' : 'onSurfaceVariant'
              }
            >
              {`${text.trim().length} / ${MAX_FEEDBACK_LENGTH}`}
            </Text>
          </Row>
          <TextField
            label={t('message')}
            isLabelHidden
            placeholder={t('placeholder')}
            value={text}
            error={errorReason && errorByReason[errorReason]}
            multiline
            readOnly={submission.isPending}
            onChangeText={setText}
          />
        </View>
        <ScreenshotField
          screenshot={screenshot}
          isDisabled={submission.isPending}
          onChange={changeScreenshot}
        />
        <Footnote>{t('privacy')}</Footnote>
      </ScreenScroll>
      <DiscardGuard isDirty={errorReason !== 'empty' || screenshot !== null} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
});
