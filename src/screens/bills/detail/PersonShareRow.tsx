import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Amount } from '../../../components/Amount';
import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/layout/Row';
import { ListRow } from '../../../components/lists/ListRow';
import type { Bill, Share } from '../../../domain/records/bill';
import { getShareStatus, type ShareStatus } from '../../../domain/shareStatus';
import type { ColorName } from '../../../theme/colors';
import { usePersonResolver } from '../../shared/usePersonResolver';
import { ShareLineList } from './ShareLineList';

const DEBT_COLORS: Partial<Record<ShareStatus, ColorName>> = {
  owedToMe: 'positive',
  owedByMe: 'negative',
};

interface PersonShareRowProps {
  bill: Bill;
  share: Share;
}

/** One person's share and whom it is owed to. It expands to the lines that make it up. */
export function PersonShareRow({
  bill,
  share,
}: PersonShareRowProps): ReactNode {
  const { t } = useTranslation('bills');
  const resolvePerson = usePersonResolver();
  const [isExpanded, setIsExpanded] = useState(false);
  const person = resolvePerson(share.personId);
  const status = getShareStatus(share, bill.payerPersonId);
  const rowProps = {
    title: person.name,
    subtitle: t(`shareStatus.${status}`, {
      payerName: resolvePerson(bill.payerPersonId).name,
    }),
    leading: <Avatar person={person} />,
  };
  if (share.amount === 0) {
    return <ListRow {...rowProps} accessible />;
  }
  return (
    <>
      <ListRow
        {...rowProps}
        aria-expanded={isExpanded}
        trailing={
          <Row gap="md" style={styles.trailing}>
            <Amount
              amount={share.amount}
              currency={bill.currency}
              color={DEBT_COLORS[status]}
            />
            <Icon
              icon={isExpanded ? ChevronUp : ChevronDown}
              size={18}
              color="onSurfaceVariant"
            />
          </Row>
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <ShareLineList bill={bill} personId={share.personId} />}
    </>
  );
}

const styles = StyleSheet.create({ trailing: { maxWidth: '100%' } });
