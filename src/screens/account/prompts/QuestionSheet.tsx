import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/sheets/Sheet';
import {
  type StatusContent,
  StatusMessage,
} from '../../../components/StatusMessage';
import { useAsyncAction } from '../../../components/useAsyncAction';

interface QuestionSheetProps extends StatusContent {
  /** Identifies the unanswered question. Null hides the sheet. */
  questionId: string | null;
  acceptLabel: string;
  declineLabel: string;
  children: ReactNode;
  onAnswer(isAccepted: boolean): Promise<void>;
}

/** A question that the app raises. A dismissal is no answer: it postpones the question until the next start-up. */
export function QuestionSheet({
  questionId,
  acceptLabel,
  declineLabel,
  onAnswer,
  ...statusProps
}: QuestionSheetProps): ReactNode {
  const { t } = useTranslation();
  const [postponedId, setPostponedId] = useState<string | null>(null);
  const [answeredId, setAnsweredId] = useState<string | null>(null);
  const answer = useAsyncAction((isAccepted: boolean) => {
    setAnsweredId(questionId);
    return onAnswer(isAccepted);
  });
  // The sheet closes between two questions, so that a double press cannot answer both.
  const isClosing = answeredId !== null && answeredId !== questionId;
  return (
    <Sheet
      isVisible={
        questionId !== null && questionId !== postponedId && !isClosing
      }
      footer={
        <>
          {answer.error && (
            <Banner tone="negative" message={t('errors.saveFailed')} />
          )}
          <Button
            label={acceptLabel}
            isLoading={answer.isPending}
            onPress={() => answer.run(true)}
          />
          <Button
            label={declineLabel}
            variant="tonal"
            onPress={() => answer.run(false)}
          />
        </>
      }
      onClose={() => setPostponedId(questionId)}
      onHidden={() => {
        setAnsweredId(null);
        answer.clearError();
      }}
    >
      <StatusMessage {...statusProps} />
    </Sheet>
  );
}
