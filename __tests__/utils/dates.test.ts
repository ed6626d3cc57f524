import {formatDate, formatDaysAgo} from '../../src/utils/dates';

const now = new Date(2026, 2, 10, 0, 30);

describe('formatDate', () => {
  it('omits the current year', () => {
    expect(formatDate('2026-01-08', now)).toBe('Jan 8');
  });

  it('names an earlier year', () => {
    expect(formatDate('2025-12-31', now)).toBe('Dec 31, 2025');
  });
});

describe('formatDaysAgo', () => {
  it.each([
    [new Date(2026, 2, 10, 0, 5), 'today'],
    [new Date(2026, 2, 9, 23, 55), 'yesterday'],
    [new Date(2026, 2, 5), '5 days ago'],
    [new Date(2026, 0, 2), 'Jan 2'],
  ])('counts calendar days from %s', (date, expectedText) => {
    expect(formatDaysAgo(date, now)).toBe(expectedText);
  });
});
