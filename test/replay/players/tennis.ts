import type { RecordPlayer } from '../recordedMatch';

export const playTennisRecord: RecordPlayer = () => ({});
