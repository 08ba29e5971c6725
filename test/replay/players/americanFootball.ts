import type { RecordPlayer } from '../recordedMatch';

export const playAmericanFootballRecord: RecordPlayer = () => ({});
