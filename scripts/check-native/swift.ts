import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { FACES } from '@pressure-log/core/entries';
import { LANGUAGES } from '@pressure-log/core/settings';
import { VOCABULARY } from '@pressure-log/core/vocabulary';
import { concatenateFiles, filterFiles, getFileText, listCaptures, type ProjectFiles } from './project-files';

registerDynamicLanguage({ swift });

/** The parser represents a missing token, such as a closing brace, as an empty leaf. */
function findSyntaxErrors(node: SgNode): SgNode[] {
  const isInvalid = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isInvalid ? [node] : node.children().flatMap(findSyntaxErrors);
}

export function* checkSwiftSyntax(files: ProjectFiles): Generator<string> {
  for (const [path, text] of filterFiles(files, /\.swift$/)) {
    for (const node of findSyntaxErrors(parse('swift', text).root())) {
      yield `${path}:${node.range().start.line + 1}: syntax error`;
    }
  }
}

export function* checkSwiftStrings(files: ProjectFiles): Generator<string> {
  const normalizeKey = (text: string): string => text.replace(/\\\(.*?\)|%lld/g, '%@');
  const usedKeys = listCaptures(concatenateFiles(files, /\.swift$/), /\bText\("(.*?)"\)/g).map(normalizeKey);
  const usageKeys = listCaptures(getFileText(files, 'ios/PressureLog/Info.plist'), /<key>(\w+UsageDescription)</g);
  for (const language of LANGUAGES) {
    const table = concatenateFiles(files, new RegExp(`/${language}\\.lproj/`));
    const definedKeys = listCaptures(table, /^"(.*)" = ".+";$/gm).map(normalizeKey);
    for (const key of [...usedKeys, ...usageKeys]) {
      if (!definedKeys.includes(key)) yield `${language}.lproj lacks the string "${key}"`;
    }
    for (const face of FACES) {
      const line = `"${VOCABULARY.en.faces[face]}" = "${VOCABULARY[language].faces[face]}";`;
      if (!table.includes(line)) yield `${language}.lproj must name face ${face} as the app does: ${line}`;
    }
  }
}
