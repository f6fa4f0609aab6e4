import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import {
  Sheet,
  type SheetVisibilityProps,
} from '../../../components/sheets/Sheet';
import { Text } from '../../../components/Text';
import { multiplyByRatio } from '../../../domain/decimal';
import type { BillDraft } from '../../../domain/draft/billDraft';
import { evaluateItem } from '../../../domain/draft/evaluateItem';
import { setWeight } from '../../../domain/draft/splitEdits';
import { formatMoney } from '../../../domain/money';
import { sumWeights } from '../../../domain/split';
import { useItemNameFormatter } from '../../shared/useItemNameFormatter';
import { usePersonResolver } from '../../shared/usePersonResolver';
import type { SplitActions } from '../useSplitActions';
import { PortionRow } from './PortionRow';

interface PortionListProps {
  draft: BillDraft;
  itemIndex: number;
  actions: SplitActions;
}

/** Each change applies at once, so closing the sheet loses nothing. */
export function PortionsSheet({
  isVisible,
  onClose,
  ...listProps
}: PortionListProps & SheetVisibilityProps): ReactNode {
  const { t } = useTranslation(['split', 'common']);
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('portions.title')}
      footer={<Button label={t('common:actions.done')} onPress={onClose} />}
    >
      <PortionList {...listProps} />
    </Sheet>
  );
}

function PortionList({
  draft: { items, currency },
  itemIndex,
  actions,
}: PortionListProps): ReactNode {
  const { t } = useTranslation('split');
  const resolvePerson = usePersonResolver();
  const formatItemName = useItemNameFormatter();
  const name = formatItemName(items[itemIndex], itemIndex);
  const { id, assignments, lineTotal } = evaluateItem(
    items[itemIndex],
    currency,
  );
  const weightSum = sumWeights(assignments);
  return (
    <>
      <Text variant="note" color="onSurfaceVariant">
        {t('portions.message', { name })}
      </Text>
      {assignments.map(({ personId, weight }) => (
        <PortionRow
          key={personId}
          person={resolvePerson(personId)}
          weight={weight}
          shareText={t('portions.share', {
            weight,
            weightSum,
            amount: formatMoney(
              multiplyByRatio(lineTotal, weight, weightSum),
              currency,
            ),
          })}
          onChange={nextWeight =>
            actions.editSplit(draft =>
              setWeight(draft, id, personId, nextWeight),
            )
          }
        />
      ))}
    </>
  );
}
