import { PROJECT_ID } from '@/dev/project';

/** Returns the path of every document, in any collection, whose path or fields contain `text`. */
export async function findDocumentsContaining(text) {
  // A query with no collection ID, which the SDKs cannot express, matches the whole database.
  const response = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/projects/${PROJECT_ID}/databases/(default)/documents:runQuery`,
    {
      method: 'POST',
      headers: { Authorization: 'Bearer owner' },
      body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
    },
  );
  return (
    (await response.json())
      .filter(({ document }) => document && JSON.stringify(document).includes(text))
      .map(({ document }) => document.name.split('/documents/')[1])
      // The fake senders' records are not the product's data.
      .filter((path) => !path.startsWith('dev'))
  );
}
