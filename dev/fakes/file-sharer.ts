import type { FileSharer } from '../../apps/mobile/src/interfaces/file-sharer';

export function createFakeFileSharer(): FileSharer {
  return {};
}
