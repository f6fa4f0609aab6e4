import type { ReactNode } from 'react';
import { ScreenScroll } from '../../components/layout/ScreenScroll';
import { useAppSelector } from '../../store/hooks';
import { selectRestoreProgress } from '../../store/sync/syncSelectors';
import { ListSkeleton } from './ListSkeleton';
import { RestoreProgressCard } from './RestoreProgressCard';
import { useSyncRefreshControl } from './useSyncRefreshControl';

/** Holds a tab's empty state. During a restore, whose records may yet fill the tab, it shows the progress instead. */
export function EmptyTabBody({ children }: { children: ReactNode }): ReactNode {
  const refreshControl = useSyncRefreshControl();
  const isRestoring = useAppSelector(
    state => selectRestoreProgress(state) !== null,
  );
  return (
    <ScreenScroll hasTabBar refreshControl={refreshControl}>
      {isRestoring ? (
        <>
          <RestoreProgressCard />
          <ListSkeleton />
        </>
      ) : (
        children
      )}
    </ScreenScroll>
  );
}
