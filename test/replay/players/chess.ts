import type { RecordPlayer } from '../recordedMatch';

export const playChessRecord: RecordPlayer = () => ({});
