const MAX_CONCURRENT_TRANSFER_COUNT = 4;
const ROWS_PER_PAGE = 1000;

/**
 * Runs `task` on each of `items`, a few at a time. After a failure it starts no more, and rejects only when the tasks
 * in progress have settled, so that none outlives its sync run.
 */
export async function forEachConcurrently(items, task) {
  const pendingItems = [...items];
  const errors = [];
  async function runWorker() {
    while (pendingItems.length > 0 && errors.length === 0) {
      await task(pendingItems.shift()).catch((error) => errors.push(error));
    }
  }
  await Promise.all(Array.from({ length: MAX_CONCURRENT_TRANSFER_COUNT }, runWorker));
  if (errors.length > 0) throw errors[0];
}

/** Returns all rows of `selectPage(executor, { afterId, limit })`. Other queries can run between the pages. */
export async function readAllPages({ database }, selectPage) {
  const rows = [];
  let page;
  do {
    const afterId = rows.at(-1)?.id ?? '';
    page = await database.read((executor) => selectPage(executor, { afterId, limit: ROWS_PER_PAGE }));
    rows.push(...page);
  } while (page.length === ROWS_PER_PAGE);
  return rows;
}
