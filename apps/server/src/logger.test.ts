import { expect, it } from 'vitest';
import { createLogger } from './logger';

function captureLine(writeLine) {
  const lines = [];
  writeLine(createLogger('info', { write: (line) => lines.push(line) }).child({}));
  return lines.join('');
}

const cause = Object.assign(new TypeError('private cause'), { code: '23514', detail: 'private row' });
const error = new Error('private note\n    at private place 10:30:15', { cause });

it.each([
  { form: 'a field', writeLine: (logger) => logger.error({ err: error }, 'Failed') },
  { form: 'a field without a message', writeLine: (logger) => logger.error({ err: error }) },
  { form: 'a field and the message', writeLine: (logger) => logger.error({ err: error }, error.message) },
  { form: 'the only parameter', writeLine: (logger) => logger.error(error) },
])('keeps only the type, code and stack frames of an error passed as $form', ({ writeLine }) => {
  const line = captureLine(writeLine);
  expect(line).not.toContain('private ');
  expect(JSON.parse(line).err).toMatchObject({
    stack: expect.arrayContaining([expect.stringContaining('logger.test.ts')]),
    cause: { type: 'TypeError', code: '23514' },
  });
});
