import { buildPerson } from '../../../../tests/support/recordFactories';
import { listPersonOptions } from './listPersonOptions';

const FRIENDS = [
  buildPerson({ id: 'natalie', name: 'Natalie' }),
  buildPerson({ id: 'nat', name: 'Nat' }),
  buildPerson({ id: 'namwan', name: 'น้ำหวาน', archived: true }),
];

test('without a query, lists pinned friends first and omits archived ones', () => {
  expect(listPersonOptions(FRIENDS, ['nat'], '')).toEqual(['nat', 'natalie']);
});

test('lists an exact match before a more recent partial match', () => {
  expect(listPersonOptions(FRIENDS, [], ' NAT')).toEqual(['nat', 'natalie']);
});

test('finds an archived friend by part of a Thai name', () => {
  expect(listPersonOptions(FRIENDS, ['nat'], 'หวาน')).toEqual(['namwan']);
});
