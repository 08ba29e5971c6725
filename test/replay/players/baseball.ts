import type { RecordPlayer } from '../recordedMatch';

export const playBaseballRecord: RecordPlayer = () => ({});
