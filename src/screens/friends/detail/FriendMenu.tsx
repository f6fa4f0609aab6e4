import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { useSheet } from '../../../components/sheets/useSheet';
import { useToast } from '../../../components/toast/ToastProvider';
import type { Person } from '../../../domain/records/person';
import { useAppDispatch } from '../../../store/hooks';
import {
  type FriendSummary,
  hasBalance,
} from '../../../store/people/friendSelectors';
import { deleteFriend } from '../../../store/people/peopleThunks';
import { FriendNameSheet } from '../FriendNameSheet';
import { DeletionBlockedSheet } from './DeletionBlockedSheet';
import { useArchiveAction } from './useArchiveAction';

const ACTIONS_BY_STATUS = {
  active: ['rename', 'archive', 'delete'],
  archived: ['rename', 'restore', 'delete'],
  deleted: ['restore'],
} as const;

interface FriendMenuProps {
  friend: Person;
  summary: FriendSummary;
  onDeleted(): void;
}

/** The header's menu button, with the sheets that its actions open. */
export function FriendMenu({
  friend,
  summary,
  onDeleted,
}: FriendMenuProps): ReactNode {
  const { t } = useTranslation(['friends', 'common']);
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const setArchived = useArchiveAction(friend);
  const menu = useSheet();
  const renameSheet = useSheet();
  const deleteSheet = useSheet();
  const blockedSheet = useSheet();
  const { name } = friend;

  const options = {
    rename: { label: t('menu.rename'), leading: <IconTile icon={Pencil} /> },
    archive: {
      label: t('menu.archive'),
      description: t('menu.archiveDescription'),
      leading: <IconTile icon={Archive} />,
    },
    restore: {
      label: t('menu.restore'),
      description: t('menu.restoreDescription'),
      leading: <IconTile icon={ArchiveRestore} />,
    },
    delete: {
      label: t('menu.delete'),
      leading: <IconTile icon={Trash} tone="negative" />,
      isDestructive: true,
    },
  };
  const handlers = {
    rename: renameSheet.open,
    archive: () => setArchived(true),
    restore: () => setArchived(false),
    delete: hasBalance(summary) ? blockedSheet.open : deleteSheet.open,
  };

  async function confirmDeletion(): Promise<void> {
    await dispatch(deleteFriend(friend));
    deleteSheet.close();
    showToast({ message: t('delete.done', { name }) });
  }

  return (
    <>
      <IconButton icon={Ellipsis} label={t('menu.open')} onPress={menu.open} />
      <OptionSheet
        {...menu.props}
        title={name}
        options={ACTIONS_BY_STATUS[summary.status].map(value => ({
          value,
          ...options[value],
        }))}
        onSelect={action => handlers[action]()}
      />
      <FriendNameSheet
        key={renameSheet.key}
        {...renameSheet.props}
        friend={friend}
      />
      <DeletionBlockedSheet
        {...blockedSheet.props}
        friend={friend}
        balances={summary.balances}
      />
      <ConfirmSheet
        {...deleteSheet.props}
        title={t('delete.title', { name })}
        message={t('delete.message')}
        confirmLabel={t('common:actions.delete')}
        onConfirm={confirmDeletion}
        onComplete={onDeleted}
      />
    </>
  );
}
