import type { FilePicker } from '../../apps/mobile/src/interfaces/file-picker';

export function createFakeFilePicker(): FilePicker {
  return {};
}
