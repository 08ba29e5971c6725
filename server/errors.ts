export function describeError(error: unknown): string {
  // A host name with several addresses fails with an AggregateError, whose own message is empty.
  if (error instanceof AggregateError) return error.errors.map(describeError).join('; ');
  return error instanceof Error ? error.message : String(error);
}

export function exitWithError(error: unknown): never {
  console.error(describeError(error));
  process.exit(1);
}
