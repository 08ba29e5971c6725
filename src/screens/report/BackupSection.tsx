import type { ReactElement } from 'react';

/** The Settings section with backup, restore and storage used. */
export function BackupSection(): ReactElement | null {
  return null;
}
