import { expect, it, vi } from 'vitest';
import { createBackgroundRefresh } from './background-refresh';

function registerTask(task, taskStarter = null) {
  const library = {
    configure: vi.fn().mockRejectedValue(new Error('Background App Refresh is off')),
    registerHeadlessTask: vi.fn(),
    finish: vi.fn(),
  };
  const registry = { registerHeadlessTask: vi.fn() };
  createBackgroundRefresh(library, registry, taskStarter).registerTask(task);
  const [, onEvent, onTimeout] = library.configure.mock.lastCall;
  return {
    registry,
    finish: library.finish,
    onEvent,
    onTimeout,
    onHeadlessEvent: library.registerHeadlessTask.mock.lastCall[0],
  };
}

it('finishes an event only after the task has settled', async () => {
  let resolveTask;
  const { finish, onEvent } = registerTask(() => new Promise((resolve) => (resolveTask = resolve)));
  onEvent('fetch');
  await new Promise(setImmediate);
  expect(finish).not.toHaveBeenCalled();
  resolveTask();
  await vi.waitFor(() => expect(finish).toHaveBeenCalledWith('fetch'));
});

it('finishes a headless event whose task fails', async () => {
  const { finish, onHeadlessEvent } = registerTask(() => Promise.reject(new Error('offline')));
  await onHeadlessEvent({ taskId: 'fetch', timeout: false });
  expect(finish).toHaveBeenCalledWith('fetch');
});

it('finishes a timeout without starting the task', async () => {
  const task = vi.fn();
  const { finish, onTimeout, onHeadlessEvent } = registerTask(task);
  onTimeout('first');
  await onHeadlessEvent({ taskId: 'second', timeout: true });
  expect(finish.mock.calls).toEqual([['first'], ['second']]);
  expect(task).not.toHaveBeenCalled();
});

it('runs an event as a headless task on Android', async () => {
  const [task, startTask] = [vi.fn(async () => {}), vi.fn()];
  const { registry, finish, onEvent } = registerTask(task, { startTask });
  const [taskKey, provideTask] = registry.registerHeadlessTask.mock.lastCall;
  onEvent('fetch');
  expect(startTask).toHaveBeenCalledWith(taskKey, 'fetch');
  await provideTask()({ taskId: 'fetch' });
  expect(task).toHaveBeenCalledOnce();
  expect(finish).toHaveBeenCalledExactlyOnceWith('fetch');
});
