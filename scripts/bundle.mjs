// Checks that the release bundles compile for both phones: npm run bundle
// Gradle and Xcode make their own bundles, so nothing in build/bundle/ ships.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';

const UNROUTABLE_API_URL = 'https://api.flipstack.invalid';
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function createBundle(platform, bundlePath) {
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${path.dirname(bundlePath)}`,
    ],
    {
      env: {FLIPSTACK_API_URL: UNROUTABLE_API_URL, ...process.env},
      stdio: 'inherit',
    },
  );
}

function assertNoDevSources(sourceMapPath) {
  const {sources} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const devDirectory = path.resolve('dev') + path.sep;
  const devSources = sources.filter(source =>
    path.resolve(source).startsWith(devDirectory),
  );
  if (devSources.length > 0) {
    throw new Error(
      `${sourceMapPath} lists files from dev/: ${devSources.join(', ')}`,
    );
  }
}

function compileBytecode(bundlePath, bytecodePath) {
  execFileSync(
    path.join(
      'node_modules/hermes-compiler/hermesc',
      HERMESC_BY_HOST[process.platform],
    ),
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
    {stdio: 'inherit'},
  );
}

for (const platform of ['ios', 'android']) {
  const outputDirectory = path.join('build/bundle', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, {recursive: true, force: true});
  mkdirSync(outputDirectory, {recursive: true});

  createBundle(platform, bundlePath);
  assertNoDevSources(`${bundlePath}.map`);
  compileBytecode(bundlePath, bytecodePath);

  const sizeMegabytes = statSync(bytecodePath).size / 1e6;
  process.stdout.write(`${bytecodePath}: ${sizeMegabytes.toFixed(1)} MB\n`);
}
