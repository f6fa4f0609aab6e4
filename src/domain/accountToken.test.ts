import { getAccountToken } from './accountToken';

// The stores hold tokens of this derivation. With another, no buyer could restore a purchase.
test('the token of a uid never changes', () => {
  expect(getAccountToken('user1')).toBe('1a08d664-df32-5ce7-9384-d4b796edad41');
});
