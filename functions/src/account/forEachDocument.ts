import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

const PAGE_SIZE = 20;

/**
 * Runs `task` on every match of `query`, a page at a time. A failed task does not stop the others;
 * the failures are thrown together at the end.
 */
export async function forEachDocument(
  query: Query,
  task: (document: QueryDocumentSnapshot) => Promise<unknown>,
): Promise<void> {
  const errors: unknown[] = [];
  let page: QueryDocumentSnapshot[] = [];
  do {
    const cursor = page.at(-1);
    page = (await (cursor ? query.startAfter(cursor) : query).limit(PAGE_SIZE).get()).docs;
    await Promise.all(page.map((document) => task(document).catch((error) => errors.push(error))));
  } while (page.length === PAGE_SIZE);
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} document tasks failed`);
}
