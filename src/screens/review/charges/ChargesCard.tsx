import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Amount } from '../../../components/Amount';
import { Chip } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/layout/Row';
import { ListCard } from '../../../components/lists/ListCard';
import { ListRow } from '../../../components/lists/ListRow';
import { SwitchRow } from '../../../components/lists/SwitchRow';
import { createStyleHook } from '../../../theme/createStyleHook';
import { RADIUS, SPACING } from '../../../theme/metrics';
import type { FieldRefs } from '../fieldRefs';
import { memoizeSection } from '../memoizeSection';
import type { DraftForm } from '../useDraftForm';
import { AmountRow } from './AmountRow';
import { ChargeRow } from './ChargeRow';
import { useOptionalRow } from './useOptionalRow';

interface ChargesCardProps {
  form: DraftForm;
  fieldRefs: FieldRefs;
}

function ChargesCardContent({ form, fieldRefs }: ChargesCardProps): ReactNode {
  const { draft, evaluated, setFields } = form;
  const { currency, isRoundingNegative } = draft;
  const { t } = useTranslation(['review', 'common']);
  const styles = useStyles();
  const optionalRows = {
    rounding: useOptionalRow(draft.roundingText),
    printedTotal: useOptionalRow(
      draft.printedTotalText,
      draft.photoKey !== null,
    ),
  };
  const hiddenRowNames = (['rounding', 'printedTotal'] as const).filter(
    name => !optionalRows[name].isVisible,
  );
  const hasItems = draft.items.length > 0;

  return (
    <View style={styles.section}>
      <ListCard style={styles.card}>
        {hasItems && (
          <ListRow
            title={t('charges.subtotal')}
            titleVariant="body"
            titleColor="onSurfaceVariant"
            trailing={
              <Amount
                amount={evaluated.subtotal}
                currency={currency}
                hasSymbol={false}
              />
            }
          />
        )}
        <ChargeRow
          form={form}
          name="discount"
          inputRef={fieldRefs.discount}
          nextRef={fieldRefs.serviceCharge}
        />
        <ChargeRow
          form={form}
          name="serviceCharge"
          inputRef={fieldRefs.serviceCharge}
          nextRef={fieldRefs.tax}
        />
        <ChargeRow form={form} name="tax" inputRef={fieldRefs.tax} />
        <SwitchRow
          title={t('charges.taxIncluded')}
          titleVariant="body"
          isOn={draft.isTaxIncluded}
          onChange={isTaxIncluded => setFields({ isTaxIncluded })}
        />
        {optionalRows.rounding.isVisible && (
          <AmountRow
            ref={fieldRefs.rounding}
            label={t('fields.rounding')}
            currency={currency}
            value={draft.roundingText}
            field={evaluated.rounding}
            autoFocus={optionalRows.rounding.isRequested}
            onChangeText={roundingText => setFields({ roundingText })}
            control={
              <IconButton
                variant="tonal"
                icon={isRoundingNegative ? Minus : Plus}
                label={t(
                  isRoundingNegative
                    ? 'charges.roundedDown'
                    : 'charges.roundedUp',
                )}
                onPress={() =>
                  setFields({ isRoundingNegative: !isRoundingNegative })
                }
              />
            }
          />
        )}
        {optionalRows.printedTotal.isVisible && (
          <AmountRow
            ref={fieldRefs.printedTotal}
            label={t('fields.printedTotal')}
            currency={currency}
            value={draft.printedTotalText}
            field={evaluated.printedTotal}
            autoFocus={optionalRows.printedTotal.isRequested}
            onChangeText={printedTotalText => setFields({ printedTotalText })}
          />
        )}
      </ListCard>
      {hasItems && (
        <Row canWrap>
          {hiddenRowNames.map(name => (
            <Chip
              key={name}
              icon={Plus}
              label={t(`fields.${name}`)}
              fieldLabel={t('common:actions.add')}
              onPress={optionalRows[name].show}
            />
          ))}
        </Row>
      )}
    </View>
  );
}

/** Everything between the items and the total, in the order in which it applies. */
export const ChargesCard = memoizeSection(
  ChargesCardContent,
  ({ form: { draft, evaluated } }) => [
    evaluated.subtotal,
    draft.items.length,
    draft.currency,
    draft.discount,
    draft.serviceCharge,
    draft.tax,
    draft.isTaxIncluded,
    draft.roundingText,
    draft.isRoundingNegative,
    draft.printedTotalText,
  ],
);

const useStyles = createStyleHook(({ colors }) => ({
  section: { gap: SPACING.sm, marginTop: SPACING.md },
  // The padding keeps the first and the last field clear of the rounded corners.
  card: {
    paddingVertical: 6,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
}));
