import {expect, type Page} from '@playwright/test';

// A covered screen or a page behind a sheet comes earlier in the document, so
// these helpers use the last match.

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', {name}).last().click();
}

export function expectText(page: Page, text: string | RegExp): Promise<void> {
  return expect(page.getByText(text).last()).toBeVisible();
}
