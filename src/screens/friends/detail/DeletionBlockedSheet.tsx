import Archive from 'lucide-react-native/icons/archive';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Amount } from '../../../components/Amount';
import { InsetPanel } from '../../../components/InsetPanel';
import { Row } from '../../../components/layout/Row';
import { MessageSheet } from '../../../components/sheets/MessageSheet';
import type { SheetVisibilityProps } from '../../../components/sheets/Sheet';
import { Text } from '../../../components/Text';
import type { Balance } from '../../../domain/balances';
import type { Person } from '../../../domain/records/person';
import { useArchiveAction } from './useArchiveAction';

interface DeletionBlockedSheetProps extends SheetVisibilityProps {
  friend: Person;
  balances: Balance[];
}

/** Lists the balances that prevent a friend's deletion, and offers to archive instead. */
export function DeletionBlockedSheet({
  friend,
  balances,
  ...sheetProps
}: DeletionBlockedSheetProps): ReactNode {
  const { t } = useTranslation('friends');
  const setArchived = useArchiveAction(friend);
  const archiveAction = {
    label: t('delete.archiveInstead'),
    icon: Archive,
    onPress(): void {
      sheetProps.onClose();
      setArchived(true);
    },
  };
  return (
    <MessageSheet
      {...sheetProps}
      icon={Scale}
      tone="warning"
      title={t('delete.blockedTitle')}
      message={t('delete.blockedMessage', { name: friend.name })}
      action={friend.archived ? undefined : archiveAction}
    >
      <InsetPanel>
        {balances.map(({ currency, amount }) => (
          <Row key={currency} accessible>
            <Text variant="note" style={styles.label}>
              {t(amount > 0 ? 'detail.owedToMe' : 'detail.owedByMe', {
                currency,
              })}
            </Text>
            <Amount
              amount={Math.abs(amount)}
              currency={currency}
              color={amount > 0 ? 'positive' : 'negative'}
            />
          </Row>
        ))}
      </InsetPanel>
    </MessageSheet>
  );
}

const styles = StyleSheet.create({ label: { flex: 1, minWidth: '40%' } });
