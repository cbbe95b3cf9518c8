/** `Promise.all`, but it rejects only once both have settled, so that neither outlasts a rollback. */
export async function runConcurrently<First, Second>(
  first: Promise<First>,
  second: Promise<Second>,
): Promise<[First, Second]> {
  await Promise.allSettled([first, second]);
  return Promise.all([first, second]);
}
