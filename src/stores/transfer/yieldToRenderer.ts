/** Lets the screen paint. Zip work runs in microtasks, which would otherwise delay a progress indicator. */
export function yieldToRenderer(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
