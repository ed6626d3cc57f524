import {
  formatMoney,
  formatMoneyInput,
  formatSignedMoney,
  parseMoney,
} from '../../src/utils/money';

describe('parseMoney', () => {
  it.each([
    ['12', 1200],
    ['12.5', 1250],
    ['12.', 1200],
    ['.99', 99],
    ['19.99', 1999],
    [' $1,200.00 ', 120000],
    ['1,200', 120000],
    ['12,5', 1250],
    ['12,50', 1250],
    ['1.200,50', 120050],
    ['0', 0],
  ])('reads %p as %d cents', (text, expectedCents) => {
    expect(parseMoney(text)).toBe(expectedCents);
  });

  it.each(['', '$', '.', ',', '-5', '1.234', '0,500', '1,20,0', '1e3', 'ten'])(
    'rejects %p',
    text => {
      expect(parseMoney(text)).toBeNull();
    },
  );

  it('rejects an amount beyond the safe integer range', () => {
    expect(parseMoney('9'.repeat(20))).toBeNull();
  });

  it.each([0, 5, 99, 100, 1234567])(
    'reverses the input format of %d',
    cents => {
      expect(parseMoney(formatMoneyInput(cents))).toBe(cents);
    },
  );
});

describe('formatMoney', () => {
  it.each([
    [0, '$0.00'],
    [5, '$0.05'],
    [1234567, '$12,345.67'],
    [-500, '−$5.00'],
  ])('writes %d cents as %s', (cents, expectedText) => {
    expect(formatMoney(cents)).toBe(expectedText);
  });

  it('adds a plus sign to a signed positive amount', () => {
    expect(formatSignedMoney(2418)).toBe('+$24.18');
  });
});
