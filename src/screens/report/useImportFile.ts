/** Returns the handler of Home's import button. */
export function useImportFile(): () => void {
  return () => {};
}
