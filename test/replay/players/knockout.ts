import type { RecordPlayer } from '../recordedMatch';

export const playKnockoutRecord: RecordPlayer = () => ({});
