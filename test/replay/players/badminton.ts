import type { RecordPlayer } from '../recordedMatch';

export const playBadmintonRecord: RecordPlayer = () => ({});
