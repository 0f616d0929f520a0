/** Resolves in a later task, so that touches and rendering run between two steps of a long job. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
