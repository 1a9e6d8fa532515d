import { millisecondsInDay } from 'date-fns/constants';
import * as logger from 'firebase-functions/logger';

import { getPartnerId } from '@/lib/domain/couple';
import { getUserPath } from '@/lib/domain/paths';
import type { User } from '@/types/account';

import { getDocument, readActiveCouple, readRecord, runTransaction } from './firestore';
import { hashToDocumentId } from './hash';

export interface PushSender {
  send(userId: string, title: string, body: string, route: string): Promise<void>;
}

interface PartnerNotification {
  coupleId: string;
  senderId: string;
  /** The record that the push announces. Each record is announced at most once. */
  recordPath: string;
  preference: 'notifyCheers' | 'notifyMessages' | 'notifyCalls';
  body: string;
  route: string;
}

/** Outlasts the period in which an event can be delivered again. */
const RECEIPT_LIFETIME_MS = 8 * millisecondsInDay;

function claimReceipt(recordPath: string): Promise<boolean> {
  const receipt = getDocument(`pushReceipts/${hashToDocumentId(recordPath)}`);
  return runTransaction(async (transaction) => {
    if ((await transaction.get(receipt)).exists) return false;
    transaction.create(receipt, { expiresAt: new Date(Date.now() + RECEIPT_LIFETIME_MS) });
    return true;
  });
}

/** Sends a push titled with the sender's name. A failure is logged and never thrown. */
export async function notifyPartner(pushSender: PushSender, notification: PartnerNotification) {
  const { coupleId, senderId, recordPath, preference, body, route } = notification;
  try {
    const couple = await readActiveCouple(coupleId);
    if (!couple) return;
    const partner = await readRecord<User>(getUserPath(getPartnerId(couple, senderId)));
    if (!partner?.[preference] || !(await claimReceipt(recordPath))) return;
    await pushSender.send(
      partner.id,
      couple.profiles[senderId]?.displayName ?? 'Twofold',
      body,
      route,
    );
  } catch (error) {
    logger.error(`Push for recordPath "${recordPath}" failed`, error);
  }
}
