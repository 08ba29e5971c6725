import type { RecordPlayer } from '../recordedMatch';
import { playTimedRecord } from './timedPeriods';

export const playBasketballRecord: RecordPlayer = (record) =>
  playTimedRecord('basketball', record, (type, value) => ({ type, value }));
