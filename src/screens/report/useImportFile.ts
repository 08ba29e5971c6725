import { useCallback } from 'react';
import { MATCH_FILE_LIMITS } from '../../fileFormats/fileLimits';
import { useStores } from '../../stores/StoresContext';

/** Returns a handler that opens the file picker. `ImportHost` shows what comes of the chosen file. */
export function useImportFile(): () => void {
  const { transfer } = useStores();
  return useCallback(() => void transfer.getState().pickFile(MATCH_FILE_LIMITS), [transfer]);
}
