import type { RecordPlayer } from '../recordedMatch';

export const playDartsRecord: RecordPlayer = () => ({});
