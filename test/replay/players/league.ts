import type { RecordPlayer } from '../recordedMatch';

export const playLeagueRecord: RecordPlayer = () => ({});
