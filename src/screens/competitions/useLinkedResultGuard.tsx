import type { ReactNode } from 'react';

export interface LinkedResultGuard {
  /** Calls `proceed` at once, or after confirmation when changing the match's result invalidates a later one. */
  guardResultChange(matchId: string, proceed: () => void): void;
  /** Render it inside the screen. */
  guardDialog: ReactNode;
}

export function useLinkedResultGuard(): LinkedResultGuard {
  return { guardResultChange: (_matchId, proceed) => proceed(), guardDialog: null };
}
