import type { RecordPlayer } from '../recordedMatch';

export const playCricketRecord: RecordPlayer = () => ({});
