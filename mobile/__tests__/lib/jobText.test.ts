import { describePausedJob } from '@/lib/jobs/jobText';

it('shortens a long title in the pause message', () => {
  const job = { title: 'Remove the nearside rear quarter trim and repair the crease above the wheel arch' };

  expect(describePausedJob({ vehicle: { registration: 'AB12CDE' }, job })).toBe(
    'AB12 CDE: Remove the nearside rear quarter trim an… paused',
  );
});
