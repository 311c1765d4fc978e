import type { FileSharer } from '../interfaces/file-sharer';

export function createFileSharer(): FileSharer {
  return {};
}
