import { runWithDeadline } from './deadline';

test('returns the result of a task that finishes in time', async () => {
  expect(await runWithDeadline(60_000, async () => 'result')).toBe('result');
});

test('rejects and aborts a task that does not finish', async () => {
  const runTask = jest.fn(() => new Promise(() => {}));

  await expect(runWithDeadline(1, runTask)).rejects.toMatchObject({
    code: 'deadline-exceeded',
  });
  expect(runTask.mock.lastCall[0].aborted).toBe(true);
});
