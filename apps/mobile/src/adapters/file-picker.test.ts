import { expect, it, vi } from 'vitest';
import { createFilePicker } from './file-picker';

const PICKED_FILE = { uri: 'content:/documents/1', name: '', sizeBytes: null };

function setUpPicker() {
  const library = {
    errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
    isErrorWithCode: (error) => 'code' in error,
    pick: vi.fn().mockResolvedValue([{ uri: PICKED_FILE.uri, name: null, size: null }]),
    keepLocalCopy: vi.fn().mockResolvedValue([{ status: 'success', localUri: 'file:///My%20Caches/picked-file' }]),
  };
  const fileSystem = { stat: async () => ({ size: 9 }), readFile: async () => 'date,face', unlink: vi.fn() };
  return { library, fileSystem, picker: createFilePicker(library, fileSystem) };
}

it('maps a selection to a file and a dismissal to null, and passes on other errors', async () => {
  const { library, picker } = setUpPicker();
  expect(await picker.pickFile()).toEqual(PICKED_FILE);
  library.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await picker.pickFile()).toBeNull();
  library.pick.mockRejectedValue({ code: 'NULL_PRESENTER' });
  await expect(picker.pickFile()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});

it.each([
  { maxSizeBytes: 9, expected: 'date,face' },
  { maxSizeBytes: 8, expected: null },
])('returns $expected for a limit of $maxSizeBytes bytes, and deletes the copy', async ({ maxSizeBytes, expected }) => {
  const { fileSystem, picker } = setUpPicker();
  expect(await picker.readText(PICKED_FILE, maxSizeBytes)).toBe(expected);
  expect(fileSystem.unlink.mock.calls).toEqual([['/My Caches/picked-file']]);
});

it('does not copy a file whose reported size exceeds the limit, and rejects if the copy fails', async () => {
  const { library, picker } = setUpPicker();
  library.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);
  expect(await picker.readText({ ...PICKED_FILE, sizeBytes: 10 }, 9)).toBeNull();
  await expect(picker.readText(PICKED_FILE, 9)).rejects.toThrow('ENOSPC');
});
