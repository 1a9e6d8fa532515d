import { runTransaction } from '../shared/firestore';
import { closeCall, findOpenCall } from './callRecords';

/** Ends the open call, if any, of a couple that has just been unlinked. */
export function endOpenCall(coupleId: string): Promise<void> {
  return runTransaction(async (transaction) => {
    const call = await findOpenCall(transaction, coupleId);
    if (call) closeCall(transaction, call, 'unlinked');
  });
}
