import type {Page} from '@playwright/test';

import type {StandInSettings} from '../../dev/standIns/browser/settings';

/** Applies from the next page load. */
export async function setStandInSettings(
  page: Page,
  settings: Partial<StandInSettings>,
): Promise<void> {
  await page.addInitScript(
    `window.standInSettings = ${JSON.stringify(settings)}`,
  );
}

export async function openCamera(page: Page): Promise<void> {
  await page.goto('/scan');
  await page.getByRole('button', {name: 'Start scanning'}).click();
}

export async function takePhotos(page: Page, shotCount: number): Promise<void> {
  for (let shotIndex = 0; shotIndex < shotCount; shotIndex += 1) {
    await page.getByRole('button', {name: 'Take photo'}).click();
  }
}

export async function choosePhotos(page: Page, paths: string[]): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: 'Choose photos'}).click();
  await (await fileChooser).setFiles(paths);
}
