import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount } from '../../components/Amount';
import { Header } from '../../components/layout/Header';
import { SegmentedControl } from '../../components/SegmentedControl';
import { type SplitMode, splitModeSchema } from '../../domain/records/bill';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import type { SplitActions } from './useSplitActions';

interface SplitHeaderProps {
  total: number;
  currency: string;
  splitMode: SplitMode;
  actions: SplitActions;
}

export const SplitHeader = memo(function SplitHeaderContent({
  total,
  currency,
  splitMode,
  actions,
}: SplitHeaderProps): ReactNode {
  const { t } = useTranslation('split');
  const navigation = useNavigation();
  return (
    <>
      <Header
        title={t('title')}
        onBack={navigation.goBack}
        trailing={
          <View style={styles.total}>
            <Amount amount={total} currency={currency} size="medium" />
          </View>
        }
      />
      <View style={styles.modes}>
        <SegmentedControl
          options={splitModeSchema.options.map(value => ({
            value,
            label: t(`modes.${value}`),
          }))}
          value={splitMode}
          onChange={mode =>
            actions.editSplit(draft => ({ ...draft, splitMode: mode }))
          }
        />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  total: { maxWidth: '50%' },
  modes: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
});
