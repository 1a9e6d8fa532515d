// Evaluates a `RecordQuery` on the phone, in the same order as Firestore.
import type { QueryOperator, QueryValue, RecordQuery } from '@/types/database';
import type { StoredRecord } from '@/types/records';

function compareValues(first: unknown, second: unknown): number {
  if (first === second) return 0;
  if (first === null) return -1;
  if (second === null) return 1;
  return (first as string) < (second as string) ? -1 : 1;
}

const operators: Record<QueryOperator, (value: unknown, operand: QueryValue) => boolean> = {
  '==': (value, operand) => value === operand,
  '<': (value, operand) => value !== null && compareValues(value, operand) < 0,
  '<=': (value, operand) => value !== null && compareValues(value, operand) <= 0,
  '>': (value, operand) => compareValues(value, operand) > 0,
  '>=': (value, operand) => compareValues(value, operand) >= 0,
  in: (value, operand) => Array.isArray(operand) && operand.includes(value as string),
  'array-contains': (value, operand) => Array.isArray(value) && value.includes(operand),
};

/** Applies the filters, order and cursors of `query` to `records`, but not its limit. */
export function evaluateQuery<T extends StoredRecord>(query: RecordQuery<T>, records: T[]): T[] {
  const { filters = [], orderBy: [field, direction] = ['id', 'asc'], startAfter, endAt } = query;
  const compareRecords = (first: T, second: T) =>
    (compareValues(first[field], second[field]) || compareValues(first.id, second.id)) *
    (direction === 'asc' ? 1 : -1);

  return records
    .filter((record) =>
      filters.every(([name, operator, operand]) => operators[operator](record[name], operand)),
    )
    .filter((record) => !startAfter || compareRecords(record, startAfter) > 0)
    .filter((record) => !endAt || compareRecords(record, endAt) <= 0)
    .sort(compareRecords);
}
