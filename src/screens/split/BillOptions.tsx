import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/layout/Row';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { useSheet } from '../../components/sheets/useSheet';
import type { BillDraft } from '../../domain/draft/billDraft';
import { ME_PERSON_ID } from '../../domain/records/person';
import { useFontScale } from '../../theme/fontScale';
import { CategoryChip } from '../shared/CategoryChip';
import { usePersonResolver } from '../shared/usePersonResolver';
import type { SplitActions } from './useSplitActions';

interface BillOptionsProps extends Pick<
  BillDraft,
  'personIds' | 'payerPersonId' | 'categoryId'
> {
  actions: SplitActions;
}

/** The pickers for the payer and for the category of the user's share. */
export const BillOptions = memo(function BillOptionsContent({
  personIds,
  payerPersonId,
  categoryId,
  actions: { editSplit },
}: BillOptionsProps): ReactNode {
  const { t } = useTranslation('split');
  const resolvePerson = usePersonResolver();
  const payerSheet = useSheet();
  const hasLargeText = useFontScale() > 1;
  const payer = resolvePerson(payerPersonId);
  return (
    <Row canWrap={hasLargeText}>
      <Chip
        label={
          payerPersonId === ME_PERSON_ID
            ? t('payer.me')
            : t('payer.friend', { name: payer.name })
        }
        leading={<Avatar person={payer} size={22} />}
        hasChevron
        onPress={payerSheet.open}
      />
      <View style={styles.category}>
        <CategoryChip
          categoryId={categoryId}
          onChange={id => editSplit(draft => ({ ...draft, categoryId: id }))}
        />
      </View>
      <OptionSheet
        {...payerSheet.props}
        title={t('payer.title')}
        options={personIds.map(personId => {
          const person = resolvePerson(personId);
          return {
            value: personId,
            label: person.name,
            leading: <Avatar person={person} size={34} />,
          };
        })}
        selectedValue={payerPersonId}
        onSelect={id => editSplit(draft => ({ ...draft, payerPersonId: id }))}
      />
    </Row>
  );
});

const styles = StyleSheet.create({ category: { maxWidth: '50%' } });
