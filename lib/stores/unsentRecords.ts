import { getCouplePath } from '@/lib/domain/paths';

import { useOutboxItems } from './outboxStore';

/** Counts the couple's records with a change or photo that has not reached the server. */
export function useUnsentRecordCount(coupleId: string): number {
  return useOutboxItems((items) => {
    const unsentPaths = items
      .filter(({ status, operation }) => status !== 'sent' && operation.queue !== 'jobs')
      .map(({ recordPath }) => recordPath)
      .filter((path) => path.startsWith(getCouplePath(coupleId)));
    return new Set(unsentPaths).size;
  });
}
