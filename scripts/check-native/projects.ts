import { checkAndroidProject } from './android-project';
import { checkDeclarations } from './declarations';
import { checkModels } from './models';
import type { ProjectFiles } from './project-files';
import { checkSwiftStrings, checkSwiftSyntax } from './swift';
import { checkXcodeProject } from './xcode-project';

const CHECKS = [
  checkSwiftSyntax,
  checkSwiftStrings,
  checkModels,
  checkXcodeProject,
  checkAndroidProject,
  checkDeclarations,
];

/** Runs the checks that depend only on the text of the files. Returns one message per problem. */
export function checkProjects(files: ProjectFiles): string[] {
  return [...new Set(CHECKS.flatMap((runCheck) => [...runCheck(files)]))];
}
