/** Verifies what can be verified of the native projects without an SDK. See docs/native.md. */
import { checkAutolinking, checkCodegen } from './modules';
import { readProjectFiles } from './project-files';
import { checkProjects } from './projects';

const files = readProjectFiles();
const problems = [...checkProjects(files), ...checkAutolinking(), ...checkCodegen(files)];
for (const problem of problems) console.error(problem);
if (problems.length > 0) process.exitCode = 1;
else console.log('The native projects are consistent. Nothing was compiled.');
