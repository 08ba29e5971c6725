import type { RecordPlayer } from '../recordedMatch';
import { playRallyRecord } from './rallySets';

export const playTableTennisRecord: RecordPlayer = (record) =>
  playRallyRecord('tableTennis', record, [record.rules.firstServer]);
