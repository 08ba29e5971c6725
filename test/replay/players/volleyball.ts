import type { RecordPlayer } from '../recordedMatch';

export const playVolleyballRecord: RecordPlayer = () => ({});
