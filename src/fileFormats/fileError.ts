/** The user reads `sharing.fileError.<reason>`. */
export type FileErrorReason = 'wrongType' | 'damaged' | 'unknownVersion' | 'tooLarge' | 'tooManyEvents';

/** A file that import refuses, or that export does not write because import would refuse it. */
export class FileError extends Error {
  readonly reason: FileErrorReason;

  constructor(reason: FileErrorReason, message: string) {
    super(message);
    this.name = 'FileError';
    this.reason = reason;
  }
}

/** Runs `readContent`, and reports an error from a parser or an engine as a damaged file. */
export async function catchAsDamaged<Result>(readContent: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await readContent();
  } catch (error) {
    throw error instanceof FileError ? error : new FileError('damaged', String(error));
  }
}
