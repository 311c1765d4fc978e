import type * as ReactNativeFs from '@dr.pogodin/react-native-fs';
import type * as DocumentViewer from '@react-native-documents/viewer';
import type Share from 'react-native-share';
import type { FileSharer, SharedFile } from '../interfaces/file-sharer';

/** The receiving app reads a file after the native call resolves, so deletion is delayed by 10 minutes. */
const RETENTION_MS = 600_000;

export function createFileSharer(
  fileSystem: typeof ReactNativeFs,
  share: typeof Share,
  viewer: typeof DocumentViewer,
): FileSharer {
  const outputDirectory = `${fileSystem.CachesDirectoryPath}/shared-files`;

  /** Each file has a subdirectory that is named after its expiry time. */
  async function deleteExpiredFiles(): Promise<void> {
    await fileSystem.mkdir(outputDirectory);
    const directories = await fileSystem.readDir(outputDirectory);
    const expiredDirectories = directories.filter(({ name }) => Number(name) <= Date.now());
    await Promise.all(expiredDirectories.map(({ path }) => fileSystem.unlink(path)));
  }

  function startCleanup(): void {
    // A failed deletion is retried at the next launch.
    deleteExpiredFiles().catch(() => undefined);
  }

  /** Returns the file's URL. */
  async function writeTemporaryFile({ fileName, content, encoding }: SharedFile): Promise<string> {
    const directory = `${outputDirectory}/${Date.now() + RETENTION_MS}`;
    await fileSystem.mkdir(directory);
    setTimeout(startCleanup, RETENTION_MS);
    await fileSystem.writeFile(`${directory}/${fileName}`, content, encoding);
    return `file://${encodeURI(directory)}/${encodeURIComponent(fileName)}`;
  }

  startCleanup();
  return {
    async shareFile(file) {
      await share.open({ url: await writeTemporaryFile(file), type: file.mimeType, failOnCancel: false });
    },
    async openFile(file) {
      await viewer.viewDocument({ uri: await writeTemporaryFile(file), mimeType: file.mimeType });
    },
  };
}
