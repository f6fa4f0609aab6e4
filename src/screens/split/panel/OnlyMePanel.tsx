import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount } from '../../../components/Amount';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/layout/Row';
import { Text } from '../../../components/Text';
import { ME_PERSON_ID } from '../../../domain/records/person';
import { SPACING } from '../../../theme/metrics';
import { PersonAvatar } from '../../shared/PersonAvatar';

interface OnlyMePanelProps {
  total: number;
  currency: string;
  onAddPeople(): void;
}

/** Takes the people panel's position until the bill has a friend. */
export function OnlyMePanel({
  total,
  currency,
  onAddPeople,
}: OnlyMePanelProps): ReactNode {
  const { t } = useTranslation(['split', 'common']);
  return (
    <View style={styles.panel}>
      <Text role="heading" variant="heading" maxFontSizeMultiplier={1.3}>
        {t('panel.onlyMeTitle')}
      </Text>
      <Row>
        <PersonAvatar personId={ME_PERSON_ID} />
        <View style={styles.share}>
          <Text variant="captionStrong">{t('common:me')}</Text>
          <Amount
            amount={total}
            currency={currency}
            size="small"
            hasSymbol={false}
          />
        </View>
        <Button
          label={t('people.add')}
          icon={UserPlus}
          variant="tonal"
          size="small"
          onPress={onAddPeople}
          style={styles.button}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm, paddingLeft: SPACING.xs },
  share: { flex: 1, alignItems: 'flex-start' },
  button: { maxWidth: '60%' },
});
