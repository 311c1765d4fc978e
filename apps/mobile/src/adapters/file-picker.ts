import type * as ReactNativeFs from '@dr.pogodin/react-native-fs';
import type * as DocumentPicker from '@react-native-documents/picker';
import type { FilePicker } from '../interfaces/file-picker';

export function createFilePicker(picker: typeof DocumentPicker, fileSystem: typeof ReactNativeFs): FilePicker {
  return {
    async pickFile() {
      try {
        // No type filter: document providers label CSV files with many MIME types, and a filter would disable some.
        const [{ uri, name, size }] = await picker.pick();
        return { uri, name: name ?? '', sizeBytes: size };
      } catch (error) {
        if (picker.isErrorWithCode(error) && error.code === picker.errorCodes.OPERATION_CANCELED) return null;
        throw error;
      }
    },
    async readText({ uri, sizeBytes }, maxSizeBytes) {
      if (sizeBytes !== null && sizeBytes > maxSizeBytes) return null;
      const [copy] = await picker.keepLocalCopy({
        files: [{ uri, fileName: 'picked-file' }],
        destination: 'cachesDirectory',
      });
      if (copy.status === 'error') throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
      const path = decodeURIComponent(copy.localUri.replace(/^file:\/+/, '/'));
      try {
        return (await fileSystem.stat(path)).size > maxSizeBytes ? null : await fileSystem.readFile(path, 'utf8');
      } finally {
        await fileSystem.unlink(path);
      }
    },
  };
}
