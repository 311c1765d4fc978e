import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import mobilePackage from '../../apps/mobile/package.json';
import { MOBILE_DIRECTORY, runReactNativeCommand } from '../react-native-cli';
import { concatenateFiles, listCaptures, type ProjectFiles } from './project-files';

const CODEGEN_DIRECTORY = join(MOBILE_DIRECTORY, 'build/codegen');
const PROTOCOLS_PATH = 'build/generated/ios/ReactCodegen/PressureLogSpecs/PressureLogSpecs.h';
const JAVA_DIRECTORY = 'android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs';
const NATIVE_LIBRARY_NAME = /(^|[@/])react-native-/;
const ANDROID_ONLY_LIBRARIES = ['react-native-health-connect'];
const ANDROID_ONLY_MODULES = ['HeadlessTaskStarter'];
const IOS_ONLY_MODULES = ['HealthStore', 'WatchInbox'];

interface AutolinkingConfiguration {
  dependencies: Record<string, { platforms: { ios: object | null; android: { packageInstance: string } | null } }>;
}

export function* checkAutolinking(): Generator<string> {
  const { dependencies } = JSON.parse(runReactNativeCommand(['config'])) as AutolinkingConfiguration;
  for (const name of Object.keys(mobilePackage.dependencies).filter((name) => NATIVE_LIBRARY_NAME.test(name))) {
    const { ios, android } = dependencies[name]?.platforms ?? {};
    if (!ios && !ANDROID_ONLY_LIBRARIES.includes(name)) yield `${name} is not autolinked on iOS`;
    if (!android) yield `${name} is not autolinked on Android`;
    if (android?.packageInstance.includes('reactNativeHost')) yield `${name} reads reactNativeHost, which is null`;
  }
}

function readGeneratedFile(path: string): string {
  return readFileSync(join(CODEGEN_DIRECTORY, path), 'utf8');
}

function listObjectiveCSignatures(moduleName: string): string[] {
  const protocol = new RegExp(`@protocol Native${moduleName}Spec [^@]*`).exec(readGeneratedFile(PROTOCOLS_PATH))![0];
  return listCaptures(protocol, /^(- [^;]*);/gm);
}

function listKotlinSignatures(moduleName: string): string[] {
  const toKotlinType = (javaType: string): string => javaType.replace(/^[a-z]/, (letter) => letter.toUpperCase());
  const javaSource = readGeneratedFile(`${JAVA_DIRECTORY}/Native${moduleName}Spec.java`);
  return [...javaSource.matchAll(/public abstract (\w+) (\w+)\((.*)\);/g)].map(
    ([, returnType, name, parameterText]) => {
      const parameters = [...parameterText!.matchAll(/(@Nullable )?(\w+) (\w+)/g)].map(
        ([, nullability, type, parameterName]) => `${parameterName}: ${toKotlinType(type!)}${nullability ? '?' : ''}`,
      );
      const returnClause = returnType === 'void' ? '' : `: ${toKotlinType(returnType!)}`;
      return `override fun ${name}(${parameters.join(', ')})${returnClause}`;
    },
  );
}

function findMissingMethods(className: string, source: string, signatures: string[]): string[] {
  const removeWhitespace = (text: string): string => text.replace(/\s/g, '');
  return signatures
    .filter((signature) => !removeWhitespace(source).includes(removeWhitespace(signature)))
    .map((signature) => `${className} does not implement ${signature}`);
}

function checkIosModule(files: ProjectFiles, name: string): string[] {
  const providers: Record<string, string> = mobilePackage.codegenConfig.ios.modulesProvider;
  const provider = providers[name];
  if (provider === undefined) return [`modulesProvider in package.json lacks ${name}`];
  const implementation = new RegExp(`@implementation ${provider}\\b[^]*?@end`).exec(concatenateFiles(files, /\.mm$/));
  return findMissingMethods(provider, implementation?.[0] ?? '', listObjectiveCSignatures(name));
}

function* checkAndroidModule(files: ProjectFiles, name: string): Generator<string> {
  const source = concatenateFiles(files, new RegExp(`/${name}Module\\.kt$`));
  yield* findMissingMethods(`${name}Module`, source, listKotlinSignatures(name));
  if (!concatenateFiles(files, /Package\.kt$/).includes(`Native${name}Spec.NAME to ::${name}Module`)) {
    yield `PressureLogPackage does not register ${name}Module`;
  }
}

/** Runs codegen, and verifies that each of the app's modules is registered and has the generated signatures. */
export function* checkCodegen(files: ProjectFiles): Generator<string> {
  rmSync(CODEGEN_DIRECTORY, { recursive: true, force: true });
  const output = runReactNativeCommand(['codegen', '--platform', 'all', '--outputPath', CODEGEN_DIRECTORY]);
  // The command logs some failures without changing its exit status.
  yield* output.split('\n').filter((line) => line.includes('Error:'));

  for (const name of listCaptures(concatenateFiles(files, /\/specs\//), /<Spec>\('(\w+)'\)/g)) {
    if (!ANDROID_ONLY_MODULES.includes(name)) yield* checkIosModule(files, name);
    if (!IOS_ONLY_MODULES.includes(name)) yield* checkAndroidModule(files, name);
  }
}
