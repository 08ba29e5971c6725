import type { RecordPlayer } from '../recordedMatch';
import { playRallyRecord } from './rallySets';

export const playBadmintonRecord: RecordPlayer = (record) => playRallyRecord('badminton', record);
