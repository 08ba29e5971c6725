import type { RecordPlayer } from '../recordedMatch';
import { playTimedRecord } from './timedPeriods';

export const playAmericanFootballRecord: RecordPlayer = (record) =>
  playTimedRecord('americanFootball', record, (scoreType, value) => ({
    type: 'score',
    value,
    detail: { scoreType },
  }));
