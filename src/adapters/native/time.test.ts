import { time } from './time';

afterEach(() => jest.useRealTimers());

it('keeps monotonic time when the device clock changes', () => {
  jest.useFakeTimers({ now: 5_000 });
  const monotonicMs = time.getMonotonicMs();

  jest.setSystemTime(1_000);

  expect([time.getNowMs(), time.getMonotonicMs()]).toEqual([1_000, monotonicMs]);
});
