import type { RecordPlayer } from '../recordedMatch';

export const playBasketballRecord: RecordPlayer = () => ({});
