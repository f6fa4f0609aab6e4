import { screen, waitFor, within } from '@testing-library/react-native';
import { createI18n } from '../../src/i18n/createI18n';
import { readAccount } from '../../src/store/persistence/readAccount';
import { listActiveRecords } from '../../src/store/records/recordTables';
import {
  buildDraft,
  buildDraftItem,
  buildPerson,
} from '../support/recordFactories';
import { renderApp } from '../support/renderApp';
import { fill, press } from '../support/userActions';

export const { t } = createI18n('en');

export const FRIEND_ENTRIES = ['Ploy', 'Nat', 'Ben'].map(name =>
  buildFriendEntry(name),
);

/** The friend's id is `name` in lower case. */
export function buildFriendEntry(name, fields = {}) {
  return {
    collection: 'people',
    record: buildPerson({ id: name.toLowerCase(), name, ...fields }),
  };
}

export function buildNamedItem(name, lineTotalText, personIds = []) {
  return buildDraftItem(lineTotalText, {
    name,
    assignments: personIds.map(personId => ({ personId, weight: 1 })),
  });
}

/** Continues a draft from Home to Split. By default Me and Ploy have one unassigned item. */
export async function openSplit(draftFields = {}, records = FRIEND_ENTRIES) {
  const draft = buildDraft({
    personIds: ['me', 'ploy'],
    items: [buildNamedItem('Beer', '90')],
    ...draftFields,
  });
  const app = await renderApp({ draft, records });
  await press(t('home:continueDraft'));
  await press(t('actions.continue'));
  await screen.findByText(t('split:modes.item'));
  return app;
}

/** Adds new friends to a bill that has only Me. */
export async function createFriends(names) {
  await press(t('split:people.add'));
  for (const name of names) {
    await fill(t('split:people.search'), name);
    await press(t('split:people.addName', { name }));
    await screen.findByRole('checkbox', { name, checked: true });
  }
  await press(t('actions.done'));
}

export function pressPerson(name) {
  return press(new RegExp(`^${name}, ฿`));
}

/** Returns what a screen reader says for each tile of the people panel. */
export function listTileLabels() {
  return within(screen.getByTestId('people-panel'))
    .getAllByRole('checkbox')
    .map(tile => tile.props.accessibilityLabel);
}

export async function saveBill() {
  await press(t('actions.save'));
  await waitUntilSplitCloses();
}

export function waitUntilSplitCloses() {
  return waitFor(() =>
    expect(
      screen.queryAllByText(t('split:modes.item'), {
        includeHiddenElements: true,
      }).length,
    ).toBe(0),
  );
}

export async function readStoredRecords({ services, ownerId }, collection) {
  const { records } = await readAccount(services.storage, ownerId);
  return listActiveRecords(records[collection]);
}
