import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import {
  Sheet,
  type SheetVisibilityProps,
} from '../../components/sheets/Sheet';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import type { BillDraft } from '../../domain/draft/billDraft';
import { createStyleHook } from '../../theme/createStyleHook';
import { RADIUS } from '../../theme/metrics';
import { DraftRow } from './DraftRow';

interface UnfinishedDraftSheetProps extends SheetVisibilityProps {
  draft: BillDraft | undefined;
  onContinue(): void;
  onReplace(): void;
}

/** Asks whether to continue `draft` or replace it with a new bill. */
export function UnfinishedDraftSheet({
  draft,
  onContinue,
  onReplace,
  ...sheetProps
}: UnfinishedDraftSheetProps): ReactNode {
  const { t } = useTranslation('scan');
  const styles = useStyles();
  return (
    <Sheet
      {...sheetProps}
      title={t('unfinishedDraft.title')}
      footer={
        <>
          <Button label={t('unfinishedDraft.continue')} onPress={onContinue} />
          <TextButton
            label={t('unfinishedDraft.replace')}
            color="negative"
            onPress={onReplace}
          />
        </>
      }
    >
      {draft && <DraftRow draft={draft} style={styles.row} />}
      <Text color="onSurfaceVariant">{t('unfinishedDraft.message')}</Text>
    </Sheet>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { borderRadius: RADIUS.card, backgroundColor: colors.background },
}));
