import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, type AvatarPerson } from '../../../components/Avatar';
import { FieldError } from '../../../components/fields/FieldError';
import { Input } from '../../../components/fields/Input';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/layout/Row';
import { Text } from '../../../components/Text';
import { MAX_WEIGHT } from '../../../domain/limits';
import { parseWeight } from '../../../domain/weight';
import { MIN_TOUCH_SIZE } from '../../../theme/metrics';

interface PortionRowProps {
  person: AvatarPerson;
  weight: number;
  shareText: string;
  onChange(weight: number): void;
}

/** A person's weight, which is stepped or typed. */
export function PortionRow({
  person,
  weight,
  shareText,
  onChange,
}: PortionRowProps): ReactNode {
  const { t } = useTranslation('split');
  const { name } = person;
  // Null except while typing, when the text can be empty or out of range.
  const [typedText, setTypedText] = useState<string | null>(null);

  function changeText(text: string): void {
    setTypedText(text);
    const typedWeight = parseWeight(text);
    if (typedWeight !== null) {
      onChange(typedWeight);
    }
  }

  function stepWeight(step: number): void {
    setTypedText(null);
    onChange(weight + step);
  }

  return (
    <Row>
      <Avatar person={person} size={34} />
      <View style={styles.titles}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {name}
        </Text>
        {typedText !== null && parseWeight(typedText) === null ? (
          <FieldError
            message={t('portions.invalid', { maximum: MAX_WEIGHT })}
          />
        ) : (
          <Text variant="caption" color="onSurfaceVariant">
            {shareText}
          </Text>
        )}
      </View>
      <View style={styles.stepper}>
        <IconButton
          icon={Minus}
          label={t('portions.decrease', { name })}
          variant="tonal"
          isDisabled={weight === 1}
          onPress={() => stepWeight(-1)}
        />
        <Input
          label={t('portions.field', { name })}
          variant="amountMedium"
          value={typedText ?? String(weight)}
          inputMode="numeric"
          selectTextOnFocus
          maxFontSizeMultiplier={1.3}
          onChangeText={changeText}
          onBlur={() => setTypedText(null)}
          style={styles.input}
        />
        <IconButton
          icon={Plus}
          label={t('portions.increase', { name })}
          variant="tonal"
          isDisabled={weight === MAX_WEIGHT}
          onPress={() => stepWeight(1)}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
  stepper: { flexDirection: 'row' },
  input: { width: MIN_TOUCH_SIZE, textAlign: 'center' },
});
