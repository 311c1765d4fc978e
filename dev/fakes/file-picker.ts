import type { FilePicker } from '../../apps/mobile/src/interfaces/file-picker';

/** Uses the browser's file chooser. */
export function createFakeFilePicker(): FilePicker {
  const filesByUri = new Map<string, File>();
  return {
    async pickFile() {
      const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
      // A detached input can be garbage-collected while its chooser is open.
      document.body.append(input);
      await new Promise((resolve) => {
        input.addEventListener('change', resolve);
        input.addEventListener('cancel', resolve);
        input.click();
      });
      input.remove();
      const file = input.files?.[0];
      if (file === undefined) return null;
      const uri = `picked-file:${filesByUri.size}`;
      filesByUri.set(uri, file);
      return { uri, name: file.name, sizeBytes: file.size };
    },
    async readText({ uri }, maxSizeBytes) {
      const file = filesByUri.get(uri);
      if (file === undefined) throw new Error(`uri "${uri}" was not returned by pickFile`);
      return file.size > maxSizeBytes ? null : file.text();
    },
  };
}
