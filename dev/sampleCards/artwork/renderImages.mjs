import {execFileSync} from 'node:child_process';
import {chromium} from '@playwright/test';

/**
 * Renders SVG elements to image files with the Chromium on PATH. Text needs the
 * Roboto system font. Each image is {path, elements, viewBox, width, height} and
 * optional Playwright `screenshotOptions`; the extension of `path` sets the format.
 */
export async function renderImages(images) {
  const executablePath = execFileSync('which', ['chromium'], {
    encoding: 'utf8',
  }).trim();
  const browser = await chromium.launch({
    executablePath,
    args: ['--disable-lcd-text'],
  });
  try {
    const page = await browser.newPage();
    for (const {
      path,
      elements,
      viewBox,
      width,
      height,
      screenshotOptions,
    } of images) {
      await page.setViewportSize({width, height});
      await page.setContent(`
        <body style="margin: 0; font-family: Roboto">
          <svg viewBox="${viewBox}" width="${width}" height="${height}" style="display: block">${elements}</svg>
        </body>`);
      await page.screenshot({path, ...screenshotOptions});
    }
  } finally {
    await browser.close();
  }
}
