import type { ReactNode } from 'react';
import type { Category } from '../domain/categories';
import { getCategoryColor } from '../theme/colors';
import { getCategoryIcon } from './categoryIcons';
import { Icon } from './Icon';
import { IconTile, type IconTileSize } from './IconTile';

interface CategoryIconProps {
  category: Pick<Category, 'icon' | 'colorIndex'>;
  /** `inline` is the icon without its tile. */
  size?: IconTileSize | 'inline';
}

export function CategoryIcon({ category, size }: CategoryIconProps): ReactNode {
  const icon = getCategoryIcon(category.icon);
  const color = getCategoryColor(category.colorIndex);
  return size === 'inline' ? (
    <Icon icon={icon} size={18} customColor={color} />
  ) : (
    <IconTile icon={icon} size={size} customColor={color} />
  );
}
