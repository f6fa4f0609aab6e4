import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { CategoryIcon } from '../../components/CategoryIcon';
import { IconTile, type IconTileSize } from '../../components/IconTile';
import { selectCategoryResolver } from '../../store/categories/categorySelectors';
import { useAppSelector } from '../../store/hooks';

interface BudgetIconProps {
  /** Null for all spending. */
  categoryId: string | null;
  size?: IconTileSize;
}

export function BudgetIcon({ categoryId, size }: BudgetIconProps): ReactNode {
  const resolveCategory = useAppSelector(selectCategoryResolver);
  return categoryId === null ? (
    <IconTile icon={Wallet} size={size} />
  ) : (
    <CategoryIcon category={resolveCategory(categoryId)} size={size} />
  );
}
