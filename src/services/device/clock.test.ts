import {clock} from './clock';

test('setting the system time moves only the wall clock', () => {
  jest.useFakeTimers({now: 1000});
  const expectedMonotonicMs = clock.getMonotonicMs();

  jest.setSystemTime(9000);

  expect([clock.getWallMs(), clock.getMonotonicMs()]).toEqual([9000, expectedMonotonicMs]);
});
