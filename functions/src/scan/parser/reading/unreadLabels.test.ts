import { parseAmounts, parseText } from '../testing/parseText';

const listReviewFlags = (text: string, currency?: string) =>
  parseText(text, currency).items.map(item => item.needsReview);

describe('a charge with an unknown label', () => {
  test('is a service charge where prices always include tax', () => {
    expect(
      parseAmounts(
        `
      Lamb pie        24.00
      Subtotal        24.00
      Team 12.5%       3.00
      Total           27.00`,
        'GBP',
      ),
    ).toMatchObject({ items: [2400], serviceCharge: 300, total: 2700 });
  });

  test('is tax at the national rate, even without a subtotal', () => {
    expect(
      parseAmounts(`
      Green curry    125.00
      Sticky rice     20.00
      Wqk             10.15
      Total          155.15`),
    ).toEqual({ items: [12500, 2000], tax: 1015, total: 15515 });
  });

  test('is tax at the national rate of the prices and service before a discount', () => {
    expect(
      parseAmounts(`
      Hot pot       1,000.00
      Subtotal      1,000.00
      Voucher        -300.00
      Service         100.00
      Wqk              77.00
      Total           877.00`),
    ).toMatchObject({ serviceCharge: 10000, tax: 7700 });
  });

  test('is a local tax, not rounding, when the total is not round', () => {
    expect(
      parseAmounts(
        `
      Lobster roll    36.00
      Subtotal        36.00
      Sales tax        2.25
      Harbor           0.27
      Total           38.52`,
        'USD',
      ),
    ).toEqual({ items: [3600], tax: 252, total: 3852 });
  });

  test('is flagged when it passes for the last item', () => {
    expect(
      listReviewFlags(`
      Green curry    125.00
      Sticky rice     20.00
      Wqkzzy Jhx      14.50
      Total          159.50`),
    ).toEqual([false, false, true]);
  });

  test('is not presumed for a round price at the national rate', () => {
    expect(
      parseAmounts(
        `
      Nasi goreng    30.000
      Teh             3.000
      Total          33.000`,
        'IDR',
      ),
    ).toMatchObject({ items: [3000000, 300000], total: 3300000 });
  });
});

test('a sum beside the label of a charge flags the item above it', () => {
  expect(
    listReviewFlags(
      `
    Pancakes       9.00
    Coffee         3.50
    Gratuity      12.50
    Tax            1.25
    Total         13.75`,
      'USD',
    ),
  ).toEqual([false, true]);
});

test('a quantity row is not a subtotal', () => {
  expect(
    parseAmounts(`
    Khao soi         130.00
    1 x 130.00
    Pork rinds        40.00
    2 x 20.00
    Total            170.00`),
  ).toEqual({ items: [13000, 4000], total: 17000 });
});
