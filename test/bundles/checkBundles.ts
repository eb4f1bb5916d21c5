import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative, resolve, sep } from 'node:path';
import { findDevelopmentModules } from './findDevelopmentModules';

const PROJECT_ROOT = resolve(__dirname, '../..');
const PLATFORMS = ['android', 'ios'];

/** Their absence means that the source map's paths were misread. */
const REQUIRED_MODULES = ['App.tsx', 'src/native/createNativeAdapters.ts'];

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCommand(executablePath: string, args: string[]): void {
  execFileSync(executablePath, args, {
    cwd: PROJECT_ROOT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function readModulePaths(sourceMapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sources.map(source =>
    relative(PROJECT_ROOT, source).replaceAll(sep, '/'),
  );
}

function formatFileSize(path: string): string {
  return `${(statSync(path).size / 1e6).toFixed(2)} MB`;
}

function checkModules(platform: string, modulePaths: readonly string[]): void {
  const missingModules = REQUIRED_MODULES.filter(
    path => !modulePaths.includes(path),
  );
  if (missingModules.length > 0) {
    throw new Error(
      `Source map for platform=${platform} lacks ${missingModules.join(', ')}`,
    );
  }
  const developmentModules = findDevelopmentModules(modulePaths);
  if (developmentModules.length > 0) {
    const moduleList = developmentModules.join('\n');
    throw new Error(
      `Bundle for platform=${platform} contains development modules:\n${moduleList}`,
    );
  }
}

function checkBundle(platform: string, outputDirectory: string): void {
  const bundlePath = join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  runCommand(process.execPath, [
    join(PROJECT_ROOT, 'node_modules/react-native/cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  const modulePaths = readModulePaths(sourceMapPath);
  checkModules(platform, modulePaths);

  runCommand(
    require.resolve(
      `hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
    ),
    ['-w', '-O', '-emit-binary', '-out', bytecodePath, bundlePath],
  );
  console.log(
    `${platform}: ${modulePaths.length} modules, ` +
      `${formatFileSize(bundlePath)} of JavaScript, ` +
      `${formatFileSize(bytecodePath)} of bytecode`,
  );
}

function checkBundles(): void {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'bapsem-bundles-'));
  try {
    PLATFORMS.forEach(platform => checkBundle(platform, outputDirectory));
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

checkBundles();
