import { createContext, useContext } from 'react';
import type { MatchAction } from '../domain/core/events';
import type { MatchSession } from '../domain/match/session';

/** What Control does on behalf of a panel. The object changes only with `isLocked` or `areColumnsSwapped`. */
export interface ControlCommands {
  isLocked: boolean;
  /** The operator's swap, combined with a change of ends when the columns follow it. */
  areColumnsSwapped: boolean;
  /** Logs `action` with a haptic and returns true, or shows why it was refused and returns false. */
  dispatchAction(action: MatchAction): boolean;
  /** Opens Adjust for the game clock, or for one side's timer. It logs `clock_adjust`, with that `sideIndex`. */
  openClockAdjust(sideIndex?: number): void;
  /** Logs `period_end`, asking first while time remains. */
  requestEndPeriod(): void;
  swapColumns(): void;
  playHorn(): void;
  toggleLock(): void;
  openMenu(): void;
  showLockedMessage(): void;
}

export const ControlCommandsContext = createContext<ControlCommands | null>(null);
export const ControlSessionContext = createContext<MatchSession | null>(null);

export function useControlCommands(): ControlCommands {
  const commands = useContext(ControlCommandsContext);
  if (!commands) throw new Error('useControlCommands needs a ControlCommandsContext provider');
  return commands;
}

export function useControlSession(): MatchSession {
  const session = useContext(ControlSessionContext);
  if (!session) throw new Error('useControlSession needs a ControlSessionContext provider');
  return session;
}
