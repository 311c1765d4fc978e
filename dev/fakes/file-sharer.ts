import type { FileSharer, SharedFile } from '../../apps/mobile/src/interfaces/file-sharer';

function downloadFile({ fileName, mimeType, content, encoding }: SharedFile): Promise<void> {
  const part = encoding === 'utf8' ? content : Uint8Array.from(atob(content), (character) => character.charCodeAt(0));
  const link = document.createElement('a');
  link.download = fileName;
  link.href = URL.createObjectURL(new Blob([part], { type: mimeType }));
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}

/** Sharing and opening both start a browser download. */
export function createFakeFileSharer(): FileSharer {
  return { shareFile: downloadFile, openFile: downloadFile };
}
