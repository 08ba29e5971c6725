import { MatchDriver } from '../../../test/support/MatchDriver';
import { MAX_CLOCK_READING_MS } from '../engines/clockEvents';

test('a reading that an import would refuse is not logged', () => {
  const rejection = new MatchDriver('football').tryAction({
    type: 'clock_adjust',
    value: MAX_CLOCK_READING_MS + 1,
  });
  expect(rejection).toEqual({ key: 'match.rejection.readingTooLarge' });
});
