import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyleHook } from '../../theme/createStyleHook';
import { RADIUS, SPACING } from '../../theme/metrics';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Row } from '../layout/Row';
import { Input, type InputProps } from './Input';

interface SearchFieldProps extends Omit<InputProps, 'style' | 'variant'> {
  /** `surface` lies on the screen's background, `inset` on a sheet. */
  variant?: 'surface' | 'inset';
  onChangeText(text: string): void;
}

/** `label` is also the placeholder. */
export function SearchField({
  variant = 'surface',
  ...inputProps
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { label, value, onChangeText } = inputProps;
  return (
    <Row style={[styles.field, styles[variant]]}>
      <Icon icon={Search} color="onSurfaceVariant" />
      <Input
        role="searchbox"
        placeholder={label}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        {...inputProps}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label={t('actions.clearSearch')}
          variant="plain"
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  field: {
    minHeight: 46,
    paddingLeft: 14,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  surface: { backgroundColor: colors.surface },
  inset: { backgroundColor: colors.background },
  input: { flex: 1 },
}));
