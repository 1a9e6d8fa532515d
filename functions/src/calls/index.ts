import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';

import { callReferenceSchema, endCallSchema, startCallSchema } from '@/lib/domain/calls';
import type { CallSession, JoinedCall } from '@/types/calls';

import type { IceConfiguration } from '../configuration';
import { defineCoupleCallable } from '../shared/callable';
import { decodeSnapshot, deleteMatchingDocuments } from '../shared/firestore';
import { notifyPartner, type PushSender } from '../shared/notifyPartner';
import { expireCall, scheduleExpiry } from './expiry';
import { createIceServers } from './iceServers';
import { acceptCall, endCall, extendCall, startCall } from './transitions';

export function createCallFunctions(pushSender: PushSender, iceConfiguration: IceConfiguration) {
  function createJoinedCall(call: CallSession, userId: string): JoinedCall {
    return { call, iceServers: createIceServers(iceConfiguration, userId, Date.now()) };
  }

  const onCallWritten = onDocumentWritten(
    { document: 'couples/{coupleId}/calls/{callId}', retry: true },
    async ({ data }) => {
      const call = decodeSnapshot<CallSession>(data?.after);
      if (!call) return;
      if (call.endedAt !== null) {
        return deleteMatchingDocuments(getFirestore().collection(call.channelName));
      }
      if (call.state === 'ringing') {
        await notifyPartner(pushSender, {
          coupleId: call.coupleId,
          senderId: call.callerId,
          recordPath: call.documentPath,
          preference: 'notifyCalls',
          body: 'Incoming video call',
          route: '/call',
        });
      }
      await scheduleExpiry(call);
    },
  );

  return {
    startCall: defineCoupleCallable(startCallSchema, async ({ coupleId }, { user }) =>
      createJoinedCall(await startCall(coupleId, user.id), user.id),
    ),
    acceptCall: defineCoupleCallable(callReferenceSchema, async (reference, { user }) =>
      createJoinedCall(await acceptCall(reference, user.id), user.id),
    ),
    sendCallHeartbeat: defineCoupleCallable(callReferenceSchema, extendCall),
    endCall: defineCoupleCallable(endCallSchema, (input, { user }) => endCall(input, user.id)),
    expireCall,
    onCallWritten,
  };
}
