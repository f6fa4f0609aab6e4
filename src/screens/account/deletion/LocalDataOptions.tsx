import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon';
import { ListCard } from '../../../components/lists/ListCard';
import { ListRow } from '../../../components/lists/ListRow';

const CHOICES = ['keep', 'wipe'] as const;

export type LocalDataChoice = (typeof CHOICES)[number];

interface LocalDataOptionsProps {
  value: LocalDataChoice;
  onChange(choice: LocalDataChoice): void;
}

export function LocalDataOptions({
  value,
  onChange,
}: LocalDataOptionsProps): ReactNode {
  const { t } = useTranslation('account');
  return (
    <ListCard role="radiogroup" aria-label={t('delete.localData')}>
      {CHOICES.map(choice => {
        const isSelected = choice === value;
        return (
          <ListRow
            key={choice}
            role="radio"
            aria-checked={isSelected}
            leading={
              <Icon
                icon={isSelected ? CircleCheck : Circle}
                size={24}
                color={isSelected ? 'primary' : 'onSurfaceVariant'}
              />
            }
            title={t(`delete.${choice}.title`)}
            subtitle={t(`delete.${choice}.description`)}
            onPress={() => onChange(choice)}
          />
        );
      })}
    </ListCard>
  );
}
