import type {Locator, Page} from '@playwright/test';
import type {Card, CardPage, InventoryTab} from '../../src/api/types';
import type {ApiClient} from './api';

const SWIPE_DISTANCE = 140;
const SWIPE_STEP_COUNT = 7;
const SWIPE_REST_MS = 200;

export async function listCards(
  api: ApiClient,
  tab: InventoryTab,
): Promise<Card[]> {
  return (await api.get<CardPage>(`/cards?tab=${tab}&limit=500`)).cards;
}

export async function findCard(
  api: ApiClient,
  tab: InventoryTab,
  player: string,
): Promise<Card> {
  const card = (await listCards(api, tab)).find(item => item.player === player);
  if (!card) {
    throw new Error(`The ${tab} tab has no card of ${player}`);
  }
  return card;
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', {name, exact: true});
}

export function getInventoryRow(page: Page, player: string): Locator {
  return page
    .getByTestId('inventory-row')
    .filter({hasText: player, visible: true})
    .first();
}

export async function openInventoryTab(page: Page, label: string) {
  await page.getByRole('tab', {name: label}).click();
}

/** Uses touch events, because a mouse drag would also press the row. */
export async function swipeLeft(page: Page, row: Locator): Promise<void> {
  const box = await row.boundingBox();
  if (!box) {
    throw new Error('The row to swipe is not visible');
  }
  const session = await page.context().newCDPSession(page);
  const x = box.x + box.width * 0.75;
  const y = box.y + box.height / 2;
  for (let step = 0; step <= SWIPE_STEP_COUNT; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{x: x - (SWIPE_DISTANCE * step) / SWIPE_STEP_COUNT, y}],
    });
  }
  // Lifting a moving finger starts a fling, and Chromium drops the tap that stops one.
  await page.waitForTimeout(SWIPE_REST_MS);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await session.detach();
}
