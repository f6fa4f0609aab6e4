import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../../components/IconTile';
import { ScreenScroll } from '../../../components/layout/ScreenScroll';
import { ListCard } from '../../../components/lists/ListCard';
import { ListRow } from '../../../components/lists/ListRow';
import type { BillDraft } from '../../../domain/draft/billDraft';
import type { Share } from '../../../domain/records/bill';
import { SPACING } from '../../../theme/metrics';
import type { SplitActions } from '../useSplitActions';
import { EqualSummary } from './EqualSummary';
import { ShareRow } from './ShareRow';

interface EqualSplitProps {
  draft: BillDraft;
  shares: readonly Share[];
  header: ReactNode;
  actions: SplitActions;
  onAddPeople(): void;
}

export function EqualSplit({
  draft: { currency, payerPersonId },
  shares,
  header,
  actions,
  onAddPeople,
}: EqualSplitProps): ReactNode {
  const { t } = useTranslation('split');
  return (
    <ScreenScroll>
      <View style={styles.summary}>
        {header}
        <EqualSummary shares={shares} currency={currency} />
      </View>
      <ListCard>
        {shares.map(share => (
          <ShareRow
            key={share.personId}
            {...share}
            currency={currency}
            payerPersonId={payerPersonId}
            hasActionColumn={shares.length > 1}
            onRemove={actions.removePerson}
          />
        ))}
        <ListRow
          leading={<IconTile icon={UserPlus} size="medium" />}
          title={t('people.add')}
          titleColor="primary"
          onPress={onAddPeople}
          style={styles.addRow}
        />
      </ListCard>
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm },
  addRow: { paddingVertical: SPACING.md },
});
