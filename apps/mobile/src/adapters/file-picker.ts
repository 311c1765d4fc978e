import { readFile, stat, unlink } from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import type { FilePicker } from '../interfaces/file-picker';

export function createFilePicker(): FilePicker {
  return {
    async pickFile() {
      try {
        // No type filter: document providers label CSV files with many MIME types, and a filter would disable some.
        const [{ uri, name, size }] = await pick();
        return { uri, name: name ?? '', sizeBytes: size };
      } catch (error) {
        if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
        throw error;
      }
    },
    async readText({ uri, sizeBytes }, maxSizeBytes) {
      if (sizeBytes !== null && sizeBytes > maxSizeBytes) return null;
      const [copy] = await keepLocalCopy({ files: [{ uri, fileName: 'picked-file' }], destination: 'cachesDirectory' });
      if (copy.status === 'error') throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
      const path = decodeURIComponent(copy.localUri.replace(/^file:\/+/, '/'));
      try {
        return (await stat(path)).size > maxSizeBytes ? null : await readFile(path, 'utf8');
      } finally {
        await unlink(path);
      }
    },
  };
}
