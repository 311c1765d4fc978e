import type { FilePicker } from '../interfaces/file-picker';

export function createFilePicker(): FilePicker {
  return {};
}
