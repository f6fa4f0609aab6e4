import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';

export function EnterManuallyButton({
  onPress,
}: {
  onPress(): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      label={t('actions.enterManually')}
      icon={PencilLine}
      variant="tonal"
      onPress={onPress}
    />
  );
}
