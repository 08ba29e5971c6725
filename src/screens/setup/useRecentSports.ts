import { getSport } from '../../domain/sports/catalog';
import type { SportDef } from '../../domain/sports/sportDef';
import { useAppStore } from '../../stores/StoresContext';

const RECENT_SPORT_COUNT = 3;

/** The sports of the newest local matches. */
export function useRecentSports(): SportDef[] {
  const summaries = useAppStore('matches', (state) => state.summaries);
  const sportIds = summaries.filter(({ source }) => source === 'local').map(({ sportId }) => sportId);
  return [...new Set(sportIds)].slice(0, RECENT_SPORT_COUNT).map(getSport);
}
