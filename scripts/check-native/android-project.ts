import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { LANGUAGES } from '@pressure-log/core/settings';
import { MOBILE_DIRECTORY } from '../react-native-cli';
import { concatenateFiles, filterFiles, getFileText, listCaptures, type ProjectFiles } from './project-files';

const MAIN_DIRECTORY = 'android/app/src/main';

/** Returns the resources of the default configuration, as in "string/app_name". */
function listDefinedResources(files: ProjectFiles): string[] {
  const values = concatenateFiles(files, /\/res\/values\//).matchAll(/<(color|string|style) name="(\w+)"/g);
  return [
    ...[...values].map(([, type, name]) => `${type}/${name}`),
    ...listCaptures(concatenateFiles(files, /\/res\/layout\//), /"@\+(id\/\w+)"/g),
    ...listCaptures([...files.keys()].join('\n').replaceAll('-anydpi', ''), /\/res\/(\w+\/\w+)\./g),
  ];
}

export function* checkAndroidProject(files: ProjectFiles): Generator<string> {
  const definedResources = listDefinedResources(files);
  for (const [path, text] of filterFiles(files, /^android\/.*\.(kt|xml)$/)) {
    for (const reference of listCaptures(text, /(?:[">]@|(?<![\w.])R\.)(\w+[./]\w+)/g)) {
      if (!definedResources.includes(reference.replace('.', '/'))) yield `${path}: ${reference} is not defined`;
    }
  }

  for (const language of LANGUAGES.filter((language) => language !== 'en')) {
    const strings = getFileText(files, `${MAIN_DIRECTORY}/res/values-${language}/strings.xml`);
    for (const name of listCaptures(definedResources.join('\n'), /^string\/(\w+)/gm)) {
      if (!strings.includes(`name="${name}"`)) yield `values-${language} lacks the string ${name}`;
    }
  }

  const manifest = getFileText(files, `${MAIN_DIRECTORY}/AndroidManifest.xml`);
  for (const className of listCaptures(manifest, /<(?:activity|application|receiver)\s+android:name="([\w.]+)"/g)) {
    const path = `${MAIN_DIRECTORY}/java/com/pressurelog${className.replaceAll('.', '/')}.kt`;
    if (!files.has(path)) yield `AndroidManifest.xml names ${className}, but ${path} does not exist`;
  }

  for (const [path, text] of filterFiles(files, /\.gradle$/)) {
    for (const reference of listCaptures(text, /"(\.\.\/[^"]*)"/g)) {
      if (!existsSync(join(MOBILE_DIRECTORY, dirname(path), reference))) yield `${path}: ${reference} does not exist`;
    }
  }
}
