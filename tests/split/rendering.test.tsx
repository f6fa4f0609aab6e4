/** `npm run bench -- split` also runs this file, and reads the counts from `RENDER_COUNTS_PATH`. */
import { writeFileSync } from 'node:fs';
import { screen, userEvent } from '@testing-library/react-native';
import { ItemCard } from '../../src/screens/split/items/ItemCard';
import { PeoplePanel } from '../../src/screens/split/panel/PeoplePanel';
import { PersonTile } from '../../src/screens/split/panel/PersonTile';
import { SaveBar } from '../../src/screens/split/SaveBar';
import { buildFriendEntry, buildNamedItem, openSplit } from './splitDriver';

function listTextNodes() {
  return screen.UNSAFE_root.findAll(node => node.type === 'Text');
}

function findAncestor(node, component) {
  // The tree holds the function that `memo` wraps.
  const type = component.type ?? component;
  return node === null || node.type === type
    ? node
    : findAncestor(node.parent, component);
}

function countAncestors(nodes, component) {
  return new Set(
    nodes.map(node => findAncestor(node, component)).filter(Boolean),
  ).size;
}

/**
 * Presses `control` and counts what rendered in the whole app, covered screens
 * included. A text node has a new props object exactly when it was rendered.
 */
async function countRenders(control) {
  const previousProps = new Set(listTextNodes().map(node => node.props));
  await userEvent.press(control);
  const nodes = listTextNodes().filter(node => !previousProps.has(node.props));
  return {
    itemCount: countAncestors(nodes, ItemCard),
    tileCount: countAncestors(nodes, PersonTile),
    otherTextCount: nodes.filter(node =>
      [ItemCard, PeoplePanel, SaveBar].every(
        component => !findAncestor(node, component),
      ),
    ).length,
  };
}

beforeEach(async () => {
  const entries = Array.from({ length: 19 }, (_, index) =>
    buildFriendEntry(`F${index}`),
  );
  const items = Array.from({ length: 100 }, (_, index) =>
    buildNamedItem(`Dish ${index}`, '10'),
  );
  await openSplit(
    { items, personIds: ['me', ...entries.map(({ record }) => record.id)] },
    entries,
  );
});

test('a tap on a person renders only the selected item and the people panel', async () => {
  const counts = await countRenders(screen.getByText('F3'));
  if (process.env.RENDER_COUNTS_PATH) {
    writeFileSync(process.env.RENDER_COUNTS_PATH, JSON.stringify(counts));
  }
  expect(counts).toEqual({ itemCount: 1, tileCount: 1, otherTextCount: 0 });
});

test('a tap on an item renders only that item, the deselected one and the people panel', async () => {
  expect(await countRenders(screen.getByText('Dish 2'))).toEqual({
    itemCount: 2,
    tileCount: 0,
    otherTextCount: 0,
  });
});
