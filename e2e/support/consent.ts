import type {Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';

/** Presses "Continue to eBay" and answers the fake's page as a new seller. */
export async function answerConsent(
  page: Page,
  answer: 'Agree and continue' | 'Decline',
): Promise<string> {
  const username = `seller_${randomUUID().slice(0, 6)}`;
  const popupPromise = page.waitForEvent('popup');
  await page.getByRole('button', {name: 'Continue to eBay'}).click();
  const popup = await popupPromise;
  await popup.getByLabel('Seller name').fill(username);
  const closePromise = popup.waitForEvent('close');
  // The window closes itself, which can interrupt the click's own waiting.
  await popup.getByRole('button', {name: answer}).dispatchEvent('click');
  await closePromise;
  return username;
}
