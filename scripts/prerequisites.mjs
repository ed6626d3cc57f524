// Checks that end the process with one line that names what is missing.

import {spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import net from 'node:net';
import path from 'node:path';

export const SERVER_DIRECTORY = path.resolve(import.meta.dirname, '../server');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

function exitWithMessage(message) {
  process.stderr.write(`${message}\n`);
  process.exit(1);
}

export function requireServerPackagesAndDatabase() {
  if (!existsSync(PYTHON_PATH)) {
    exitWithMessage(
      "The server's packages are missing. Run: poetry -C server install",
    );
  }
  const result = spawnSync(PYTHON_PATH, ['-m', 'dev.databases'], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
  });
  if (result.status !== 0) {
    exitWithMessage(result.stderr.trim().split('\n').at(-1));
  }
}

function isPortBusy(port) {
  return new Promise(resolve => {
    const socket = net.connect({port, host: 'localhost'});
    socket.once('connect', () => {
      socket.destroy();
      resolve(true);
    });
    socket.once('error', () => resolve(false));
  });
}

export async function requireFreePort(port, variableName) {
  if (await isPortBusy(port)) {
    exitWithMessage(
      `Port ${port} is in use. Stop the program that uses it, or set ${variableName}.`,
    );
  }
}
