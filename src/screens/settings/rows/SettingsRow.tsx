import type { ReactNode } from 'react';
import type { IconSource } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { ListRow, type ListRowProps } from '../../../components/lists/ListRow';

interface SettingsRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'trailing' | 'onPress'
> {
  icon: IconSource;
  isDestructive?: boolean;
}

export function SettingsRow({
  icon,
  isDestructive = false,
  ...rowProps
}: SettingsRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      titleColor={isDestructive ? 'negative' : 'onSurface'}
      leading={
        <IconTile
          icon={icon}
          size="small"
          tone={isDestructive ? 'negative' : 'primary'}
        />
      }
      hasChevron={rowProps.onPress !== undefined}
    />
  );
}
