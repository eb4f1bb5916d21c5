import { execFileSync } from 'node:child_process';
import { dirname, join, resolve } from 'node:path';

const PROJECT_ROOT = resolve(__dirname, '../..');
const TIMEOUT_MS = 600_000;

const HERMES_PATHS = {
  darwin: 'osx-bin/hermes',
  linux: 'linux64-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};

/** Returns the lines of stdout. Throws when the exit code is not 0. */
function runCommand(executablePath, args, environment = {}) {
  return execFileSync(executablePath, args, {
    cwd: PROJECT_ROOT,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
    encoding: 'utf8',
    maxBuffer: Infinity,
    timeout: TIMEOUT_MS,
  })
    .split(/\r?\n/)
    .filter(line => line !== '');
}

/** Bundles with the default transform profile: hermes-engine-cli has no class syntax. */
export function createBundle(entryPath, bundlePath) {
  runCommand(process.execPath, [
    join(PROJECT_ROOT, 'node_modules/react-native/cli.js'),
    'bundle',
    `--config=${join(__dirname, 'metro.config.js')}`,
    '--platform=android',
    '--dev=false',
    '--minify=false',
    '--unstable-transform-profile=default',
    `--entry-file=${entryPath}`,
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${dirname(bundlePath)}`,
  ]);
}

/** Optimizes as a release build does. */
export function runOnHermes(bundlePath, environment) {
  return runCommand(
    require.resolve(`hermes-engine-cli/${HERMES_PATHS[process.platform]}`),
    ['-w', '-O', bundlePath],
    environment,
  );
}

export function runOnNode(bundlePath, environment) {
  return runCommand(process.execPath, [bundlePath], environment);
}
