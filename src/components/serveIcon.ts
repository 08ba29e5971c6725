import type { SportId } from '../domain/core/boardIds';
import type { IconName } from './Icon';

const SERVE_ICONS: Partial<Record<SportId, IconName>> = {
  volleyball: 'volleyball',
  beachVolleyball: 'volleyball',
  catchball: 'volleyball',
  footvolley: 'soccer',
  badminton: 'badminton',
  tableTennis: 'table-tennis',
  squash: 'racquetball',
};

/** The marker of the serving side, on the board and in Control. */
export function getServeIcon(sportId: SportId): IconName {
  return SERVE_ICONS[sportId] ?? 'tennis-ball';
}
