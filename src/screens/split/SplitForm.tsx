import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { useSheet } from '../../components/sheets/useSheet';
import type { BillDraft } from '../../domain/draft/billDraft';
import { convertDraftToBill } from '../../domain/draft/convertDraftToBill';
import {
  findUnassignedIndex,
  getUnassignedItems,
} from '../../domain/draft/draftStatus';
import { applyImplicitAssignments } from '../../domain/draft/splitEdits';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { WriteFailureBanner } from '../shared/WriteFailureBanner';
import { BillOptions } from './BillOptions';
import { EqualSplit } from './equal/EqualSplit';
import { ItemList } from './items/ItemList';
import { PortionsSheet } from './items/PortionsSheet';
import { OnlyMePanel } from './panel/OnlyMePanel';
import { PeoplePanel } from './panel/PeoplePanel';
import { PeopleSheet } from './people/PeopleSheet';
import { PreviousGroupRow } from './people/PreviousGroupRow';
import { SaveBar } from './SaveBar';
import { SplitHeader } from './SplitHeader';
import { useSplitActions } from './useSplitActions';

export function SplitForm({
  storedDraft,
}: {
  storedDraft: BillDraft;
}): ReactNode {
  const draft = useMemo(
    () => applyImplicitAssignments(storedDraft),
    [storedDraft],
  );
  // Save uses the same conversion, so the live shares are the saved ones.
  const { total, shares } = useMemo(
    () => convertDraftToBill(draft, 0),
    [draft],
  );
  const actions = useSplitActions(draft.id);
  const peopleSheet = useSheet();
  const portionsSheet = useSheet();
  // Only Review adds and removes items, so an index stays valid while this screen is open.
  const [selectedIndex, setSelectedIndex] = useState(
    () => findUnassignedIndex(storedDraft.items, 0) ?? 0,
  );
  const { currency, personIds, splitMode } = draft;
  const hasFriends = personIds.length > 1;

  function selectItemAndAddPeople(index: number): void {
    setSelectedIndex(index);
    peopleSheet.open();
  }

  const listHeader = (
    <BillOptions
      personIds={personIds}
      payerPersonId={draft.payerPersonId}
      categoryId={draft.categoryId}
      actions={actions}
    />
  );
  const panel = hasFriends ? (
    <PeoplePanel
      draft={draft}
      shares={shares}
      selectedIndex={selectedIndex}
      actions={actions}
      onSelect={setSelectedIndex}
      onEditPeople={peopleSheet.open}
    />
  ) : (
    <OnlyMePanel
      total={total}
      currency={currency}
      onAddPeople={peopleSheet.open}
    />
  );
  return (
    <Screen
      footer={
        <>
          {splitMode === 'item' && panel}
          {!hasFriends && <PreviousGroupRow actions={actions} />}
          <SaveBar
            draftId={draft.id}
            isSplitByItem={splitMode === 'item'}
            unassignedCount={getUnassignedItems(draft).length}
            onShareUnassigned={actions.shareUnassignedItems}
          />
        </>
      }
    >
      <SplitHeader
        total={total}
        currency={currency}
        splitMode={splitMode}
        actions={actions}
      />
      <WriteFailureBanner style={styles.writeFailure} />
      {splitMode === 'item' ? (
        <ItemList
          draft={draft}
          selectedIndex={hasFriends ? selectedIndex : null}
          header={listHeader}
          onSelect={hasFriends ? setSelectedIndex : selectItemAndAddPeople}
          onOpenPortions={portionsSheet.open}
        />
      ) : (
        <EqualSplit
          draft={draft}
          shares={shares}
          header={listHeader}
          actions={actions}
          onAddPeople={peopleSheet.open}
        />
      )}
      <PortionsSheet
        {...portionsSheet.props}
        draft={draft}
        itemIndex={selectedIndex}
        actions={actions}
      />
      <PeopleSheet
        key={peopleSheet.key}
        {...peopleSheet.props}
        personIds={personIds}
        actions={actions}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  writeFailure: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
});
