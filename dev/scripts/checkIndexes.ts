// The emulator does not enforce composite indexes, but it reports the ones that queries have used.
// Run this after the tests, in the same emulator, to compare them with firestore.indexes.json.
import { indexes } from '@/firestore.indexes.json';

import { PROJECT_ID } from '../project';
import { ports } from './environment';
import { exitWithMessage } from './prerequisites';

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

interface IndexUsage {
  reports?: { index: { name: string; fields: IndexField[] } }[];
}

function describeIndex(collectionGroup: string | undefined, fields: IndexField[]): string {
  const descriptions = fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`);
  return `${collectionGroup}: ${descriptions.join(', ')}`;
}

async function checkIndexes(): Promise<void> {
  const project = `projects/${PROJECT_ID}`;
  const response = await fetch(
    `http://127.0.0.1:${ports.firestore}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  const { reports = [] } = (await response.json()) as IndexUsage;
  if (reports.length === 0)
    exitWithMessage(`The emulator reported no index usage (HTTP ${response.status}).`);

  const declaredIndexes = indexes.map(({ collectionGroup, fields }) =>
    describeIndex(collectionGroup, fields),
  );
  const missingIndexes = reports
    .map(({ index }) => describeIndex(index.name.split('/').at(-3), index.fields))
    .filter((description) => !declaredIndexes.includes(description));
  if (missingIndexes.length > 0)
    exitWithMessage(`firestore.indexes.json lacks:\n${missingIndexes.join('\n')}`);
  console.log(`All ${reports.length} composite indexes that the tests used are declared.`);
}

void checkIndexes();
