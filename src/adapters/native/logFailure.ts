/** A rejection handler for a device feature that scoring continues without. */
export function logFailure(operation: string): (error: unknown) => void {
  return (error) => console.warn(`${operation} failed:`, error);
}
