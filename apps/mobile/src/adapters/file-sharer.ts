import { CachesDirectoryPath, mkdir, readDir, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { viewDocument } from '@react-native-documents/viewer';
import Share from 'react-native-share';
import type { FileSharer, SharedFile } from '../interfaces/file-sharer';

const OUTPUT_DIRECTORY = `${CachesDirectoryPath}/shared-files`;
/** The receiving app reads a file after the native call resolves, so deletion is delayed by 10 minutes. */
const RETENTION_MS = 600_000;

/** Each file has a subdirectory that is named after its expiry time. */
async function deleteExpiredFiles(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY);
  const expiredDirectories = (await readDir(OUTPUT_DIRECTORY)).filter(({ name }) => Number(name) <= Date.now());
  await Promise.all(expiredDirectories.map(({ path }) => unlink(path)));
}

function startCleanup(): void {
  // A failed deletion is retried at the next launch.
  deleteExpiredFiles().catch(() => undefined);
}

/** Returns the file's URL. */
async function writeTemporaryFile({ fileName, content, encoding }: SharedFile): Promise<string> {
  const directory = `${OUTPUT_DIRECTORY}/${Date.now() + RETENTION_MS}`;
  await mkdir(directory);
  setTimeout(startCleanup, RETENTION_MS);
  await writeFile(`${directory}/${fileName}`, content, encoding);
  return encodeURI(`file://${directory}/${fileName}`);
}

export function createFileSharer(): FileSharer {
  startCleanup();
  return {
    async shareFile(file) {
      await Share.open({ url: await writeTemporaryFile(file), type: file.mimeType, failOnCancel: false });
    },
    async openFile(file) {
      await viewDocument({ uri: await writeTemporaryFile(file), mimeType: file.mimeType });
    },
  };
}
