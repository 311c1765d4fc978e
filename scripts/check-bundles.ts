/** Builds the release bundle of each platform, compiles it to Hermes bytecode, and inspects the server build. */
import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { join, relative, resolve, sep } from 'node:path';
import { MOBILE_DIRECTORY, ROOT_DIRECTORY, runReactNativeCommand } from './react-native-cli';

const HERMES_COMPILER_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const TOOLING_PATH = /^(dev|test|bench|scripts)\/|\.test\.tsx?$/;

function assertNoToolingModule(modulePaths: string[], entryPath: string): void {
  const paths = modulePaths.map((path) => relative(ROOT_DIRECTORY, resolve(ROOT_DIRECTORY, path)).replaceAll(sep, '/'));
  assert(paths.includes(entryPath), `The module list lacks ${entryPath}, so its paths have an unexpected base`);
  const toolingPaths = paths.filter((path) => TOOLING_PATH.test(path));
  assert(toolingPaths.length === 0, `The build of ${entryPath} contains ${toolingPaths.join(', ')}`);
}

function checkReleaseBundle(platform: string): void {
  const outputDirectory = join(MOBILE_DIRECTORY, 'build', platform);
  const bundlePath = join(outputDirectory, 'main.js');
  const sourceMapPath = join(outputDirectory, 'main.map');
  const bytecodePath = join(outputDirectory, 'main.hbc');
  mkdirSync(outputDirectory, { recursive: true });
  runReactNativeCommand([
    ...['bundle', '--platform', platform, '--entry-file', 'index.js', '--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', bundlePath, '--sourcemap-output', sourceMapPath],
  ]);

  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  assertNoToolingModule(sources, 'apps/mobile/index.js');
  assert(/__workletHash = \d+/.test(readFileSync(bundlePath, 'utf8')), `${bundlePath} has no compiled worklet`);

  const compilerPath = HERMES_COMPILER_PATHS[process.platform];
  assert(compilerPath, `hermes-compiler has no binary for ${process.platform}`);
  const compilerArguments = ['-w', '-O0', '-emit-binary', '-out', bytecodePath, bundlePath];
  execFileSync(join(ROOT_DIRECTORY, 'node_modules/hermes-compiler/hermesc', compilerPath), compilerArguments);
  console.log(`${platform}: ${sources.length} modules, ${statSync(bytecodePath).size} bytes of unoptimized bytecode`);
}

/** Node resolves every import before the server reports its missing settings. */
function checkServerImports(): void {
  const entryPath = join(ROOT_DIRECTORY, 'apps/server/dist/main.js');
  const { stderr } = spawnSync(process.execPath, [entryPath], { env: {}, encoding: 'utf8' });
  assert(stderr.includes('Invalid configuration'), `${entryPath} failed to load: ${stderr}`);
}

const metafileText = readFileSync(join(ROOT_DIRECTORY, 'apps/server/dist/metafile.json'), 'utf8');
assertNoToolingModule(Object.keys((JSON.parse(metafileText) as { inputs: object }).inputs), 'apps/server/src/main.ts');
checkServerImports();
checkReleaseBundle('ios');
checkReleaseBundle('android');
