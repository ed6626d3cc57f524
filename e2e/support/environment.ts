import {existsSync} from 'node:fs';
import path from 'node:path';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');

/** The fake eBay listens on the next port and the preview on the one after. */
export const API_PORT = Number(process.env.E2E_PORT ?? 4600);
export const PREVIEW_PORT = API_PORT + 2;

export const API_URL = `http://localhost:${API_PORT}`;
export const EBAY_URL = `http://localhost:${API_PORT + 1}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap(directory =>
        CHROMIUM_NAMES.map(name => path.join(directory, name)),
      )
      .find(candidate => existsSync(candidate));
  if (!executablePath) {
    throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  }
  return executablePath;
}
