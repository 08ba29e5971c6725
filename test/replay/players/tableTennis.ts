import type { RecordPlayer } from '../recordedMatch';

export const playTableTennisRecord: RecordPlayer = () => ({});
