import type { RecordPlayer } from '../recordedMatch';
import { playRallyRecord } from './rallySets';

export const playVolleyballRecord: RecordPlayer = (record) => {
  const actual = playRallyRecord('volleyball', record, record.rules.firstServerBySet);
  // The record has `?` for a rally without a recorded serve.
  const recordedServers = record.expected.servers as string;
  const servers = [...actual.servers].map((server, index) => (recordedServers[index] === '?' ? '?' : server));
  return { ...actual, servers: servers.join('') };
};
