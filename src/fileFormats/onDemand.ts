/* eslint-disable @typescript-eslint/no-require-imports */
// Inline requires, as React Native's performance guide advises: launch evaluates none of these modules, nor JSZip.

export const loadZipArchive = (): typeof import('./zipArchive') => require('./zipArchive');
export const loadMatchFile = (): typeof import('./matchFile') => require('./matchFile');
export const loadBackupFile = (): typeof import('./backupFile') => require('./backupFile');
export const loadEventCsv = (): typeof import('./eventCsv') => require('./eventCsv');
export const loadMatchPdf = (): typeof import('./matchPdf') => require('./matchPdf');
