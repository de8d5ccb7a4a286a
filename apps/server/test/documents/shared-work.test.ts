import { expect, test } from 'vitest';
import { createWorkSharing } from '../../src/jobs/shared-work';

test('work under way is shared by those who ask for its key, and by them alone', async () => {
  const shareWork = createWorkSharing();
  let runs = 0;
  const ask = (key: string) => shareWork(key, async () => ++runs);

  expect(await Promise.all([ask('a'), ask('a'), ask('b')])).toEqual([1, 1, 2]);
  expect(await ask('a')).toBe(3);
});

test('work that has failed is tried again', async () => {
  const shareWork = createWorkSharing();

  await expect(shareWork('a', () => Promise.reject(new Error('No room')))).rejects.toThrow(
    'No room',
  );
  expect(await shareWork('a', async () => 'stored')).toBe('stored');
});
