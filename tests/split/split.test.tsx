import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { MAX_PERSON_COUNT } from '../../src/domain/limits';
import { fill, press } from '../support/userActions';
import {
  buildFriendEntry,
  buildNamedItem,
  listTileLabels,
  openSplit,
  pressPerson,
  readStoredRecords,
  saveBill,
  t,
  waitUntilSplitCloses,
} from './splitDriver';

const SHARED_BEER = buildNamedItem('Beer', '90', ['me', 'ploy']);
const PARTLY_ASSIGNED_ITEMS = [
  buildNamedItem('Soup', '10', ['me']),
  buildNamedItem('Rice', '20'),
  buildNamedItem('Fish', '30', ['ploy']),
  buildNamedItem('Tea', '40'),
];

describe('assigning items', () => {
  test('the first unassigned item starts selected', async () => {
    await openSplit({ items: PARTLY_ASSIGNED_ITEMS });
    expect(screen.getByRole('button', { name: 'Rice' })).toBeSelected();
  });

  test('the arrow skips assigned items', async () => {
    await openSplit({ items: PARTLY_ASSIGNED_ITEMS });
    await press(t('split:panel.nextUnassigned'));
    expect(screen.getByText('Who had Tea?')).toBeOnTheScreen();
  });

  test('Undo reverts Share the rest', async () => {
    await openSplit({ items: PARTLY_ASSIGNED_ITEMS });
    await press(t('split:footer.shareRest'));
    await press(t('actions.undo'));
    expect(listTileLabels()).toEqual(['Me, ฿10.00', 'Ploy, ฿30.00']);
  });

  test('weights 1 and 2 give the same shares in the live panel and when saved', async () => {
    const app = await openSplit();
    await press(t('split:panel.everyone'));
    await press(t('split:portions.title'));
    await press('One more for Ploy');
    await press(t('actions.done'));
    expect(listTileLabels()).toEqual([
      'Me, ฿30.00, 1 portion',
      'Ploy, ฿60.00, 2 portions',
    ]);
    await saveBill();
    expect(await readStoredRecords(app, 'bills')).toMatchObject([
      { shares: [{ amount: 3000 }, { amount: 6000 }] },
    ]);
  });

  test('a typed weight above 99 is refused', async () => {
    await openSplit({ items: [SHARED_BEER] });
    await press(t('split:portions.title'));
    fireEvent.changeText(screen.getByLabelText('Portions for Ploy'), '100');
    expect(await screen.findByText('Enter 1 to 99.')).toBeOnTheScreen();
    expect(listTileLabels()).toEqual(['Me, ฿45.00', 'Ploy, ฿45.00']);
  });

  test('assignments persist through Equal and an edit on Review', async () => {
    await openSplit();
    await pressPerson('Ploy');
    await press(t('split:modes.equal'));
    await press(t('actions.back'));
    await fill(t('review:fields.tax'), '10');
    await press(t('actions.continue'));
    await press(t('split:modes.item'));
    expect(listTileLabels()).toEqual(['Me, ฿0.00', 'Ploy, ฿100.00']);
  });
});

describe('people', () => {
  test('the keyboard’s Next key creates one friend after another', async () => {
    await openSplit({ personIds: ['me'] }, []);
    await press(t('split:people.add'));
    for (const name of ['Golf', 'ขวัญ']) {
      await userEvent.type(
        screen.getByLabelText(t('split:people.search')),
        name,
        { submitEditing: true },
      );
      await screen.findByRole('checkbox', { name, checked: true });
    }
    expect(listTileLabels()).toEqual([
      'Me, ฿0.00',
      'Golf, ฿0.00',
      'ขวัญ, ฿0.00',
    ]);
  });

  test.each([false, true])(
    'an existing name adds that friend (archived: %s)',
    async archived => {
      const app = await openSplit({ personIds: ['me'] }, [
        buildFriendEntry('Ton', { archived }),
      ]);
      await press(t('split:people.add'));
      await fill(t('split:people.search'), ' ton');
      await press('Add “Ton”');
      await screen.findByRole('checkbox', { name: 'Ton', checked: true });
      expect(await readStoredRecords(app, 'people')).toMatchObject([
        { id: 'ton', archived: false },
      ]);
    },
  );

  test('a failed write keeps the typed name', async () => {
    const { changeSettings } = await openSplit();
    await press(t('split:people.edit'));
    await fill(t('split:people.search'), 'Golf');
    await changeSettings({
      faults: { 'storage.setMany': { code: 'unknown' } },
    });
    await press('Add “Golf”');
    expect(await screen.findByText(t('errors.saveFailed'))).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Golf')).toBeOnTheScreen();
  });

  test('a bill at the person limit takes no new name', async () => {
    const entries = Array.from({ length: MAX_PERSON_COUNT - 1 }, (_, index) =>
      buildFriendEntry(`F${index}`),
    );
    await openSplit(
      { personIds: ['me', ...entries.map(({ record }) => record.id)] },
      entries,
    );
    await press(t('split:people.edit'));
    await fill(t('split:people.search'), 'Golf');
    expect(screen.getByText(/up to 50 people/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Add “Golf”')).toBeDisabled();
  });

  test('Undo returns a removed person’s items', async () => {
    await openSplit({ items: [SHARED_BEER], personIds: ['me', 'ploy', 'nat'] });
    await press(t('split:people.edit'));
    const [sheetRow] = screen.getAllByRole('checkbox', { name: 'Ploy' });
    await userEvent.press(sheetRow);
    expect(listTileLabels()).toEqual(['Me, ฿90.00', 'Nat, ฿0.00']);
    await press(t('actions.undo'));
    expect(listTileLabels()).toEqual([
      'Me, ฿45.00',
      'Ploy, ฿45.00',
      'Nat, ฿0.00',
    ]);
  });
});

describe('an equal split', () => {
  const fields = { splitMode: 'equal', personIds: ['me', 'ploy', 'nat'] };

  test('says who owes the friend who paid', async () => {
    await openSplit(fields);
    await press(t('split:payer.me'));
    await press('Ploy');
    expect(screen.getByLabelText('Me, You owe Ploy, ฿30.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Nat, Owes Ploy, ฿30.00')).toBeOnTheScreen();
  });

  test('removes a person from their row', async () => {
    await openSplit(fields);
    await press('Remove Ploy');
    expect(screen.getByLabelText('Nat, Owes you, ฿45.00')).toBeOnTheScreen();
  });

  test('shows no debt for a zero share', async () => {
    await openSplit({ ...fields, items: [buildNamedItem('Mint', '0.01')] });
    expect(screen.getAllByText('Nothing to pay')).toHaveLength(2);
  });
});

describe('Save', () => {
  test('pressed twice in one tick, saves once', async () => {
    const { outputs } = await openSplit({ items: [SHARED_BEER] });
    const saveButton = screen.getByLabelText(t('actions.save'));
    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await waitUntilSplitCloses();
    expect(outputs.get().haptics).toEqual(['success']);
  });

  test('shows a failed write, and can be pressed again', async () => {
    const app = await openSplit({ items: [SHARED_BEER] });
    await app.changeSettings({
      faults: { 'storage.setMany': { code: 'unknown' } },
    });
    await press(t('actions.save'));
    expect(await screen.findByText(t('errors.saveFailed'))).toBeOnTheScreen();
    await app.changeSettings({ faults: {} });
    await saveBill();
    expect(await readStoredRecords(app, 'bills')).toHaveLength(1);
  });

  test('removes Review from the stack', async () => {
    await openSplit({ items: [SHARED_BEER] });
    await saveBill();
    expect(
      screen.queryByText(t('review:step'), { includeHiddenElements: true }),
    ).toBeNull();
  });
});
