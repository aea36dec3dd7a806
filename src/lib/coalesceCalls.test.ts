import { coalesceCalls } from './coalesceCalls';

it('shares one further run between the calls made during a run', async () => {
  const task = jest.fn(() => new Promise<void>((resolve) => setTimeout(resolve)));
  const run = coalesceCalls(task);
  const firstRun = run();
  await Promise.resolve();

  await Promise.all([firstRun, run(), run(), run()]);

  expect(task).toHaveBeenCalledTimes(2);
});

it('runs again after a failure', async () => {
  const run = coalesceCalls(
    jest.fn().mockRejectedValueOnce(new Error('offline')).mockResolvedValue(undefined),
  );

  await expect(run()).rejects.toThrow('offline');

  await expect(run()).resolves.toBeUndefined();
});
