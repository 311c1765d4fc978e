import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { MOBILE_DIRECTORY } from '../react-native-cli';

const GENERATED_NAME = /^(\..*|build|Pods|xcuserdata)$/;

/** The text of each file, by its path in apps/mobile. */
export type ProjectFiles = ReadonlyMap<string, string>;

function listPaths(directory: string): string[] {
  return readdirSync(join(MOBILE_DIRECTORY, directory), { withFileTypes: true })
    .filter((entry) => !GENERATED_NAME.test(entry.name))
    .flatMap((entry) => (entry.isDirectory() ? listPaths(`${directory}/${entry.name}`) : `${directory}/${entry.name}`));
}

export function readProjectFiles(): ProjectFiles {
  const directories = ['ios', 'android', 'src/adapters', 'src/features/companions'];
  const paths = ['app.json', 'identifiers.xcconfig', ...directories.flatMap(listPaths)];
  return new Map(paths.map((path) => [path, readFileSync(join(MOBILE_DIRECTORY, path), 'utf8')]));
}

export function getFileText(files: ProjectFiles, path: string): string {
  const text = files.get(path);
  if (text === undefined) throw new Error(`apps/mobile/${path} does not exist`);
  return text;
}

export function filterFiles(files: ProjectFiles, pathPattern: RegExp): [path: string, text: string][] {
  return [...files].filter(([path]) => pathPattern.test(path));
}

export function concatenateFiles(files: ProjectFiles, pathPattern: RegExp): string {
  return filterFiles(files, pathPattern)
    .map(([, text]) => text)
    .join('\n');
}

/** Returns the first group of each match of a global pattern. */
export function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1]!);
}
