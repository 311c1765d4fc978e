import { expect, it, vi } from 'vitest';
import { createPrinter } from './printer';

it('passes the image before the job name, and reports a native error', async () => {
  const printImage = vi.fn().mockRejectedValue(new Error('invalid_image'));
  const job = { name: 'Summary', pngBase64: 'iVBOR' };
  await expect(createPrinter({ printImage }).printImage(job)).rejects.toThrow('invalid_image');
  expect(printImage).toHaveBeenCalledWith('iVBOR', 'Summary');
});
