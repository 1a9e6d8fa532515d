import { act } from 'expo-router/testing-library';

import { pressControl } from './interactions';
import { COUPLE_ID, flushUpdates, renderApp } from './renderApp';

export const CALL_PATH = `couples/${COUPLE_ID}/calls/call`;

export function createCallFields(callerId) {
  return {
    coupleId: COUPLE_ID,
    callerId,
    channelName: `${CALL_PATH}/signals`,
    state: 'ringing',
    startedAt: 1,
    endReason: null,
  };
}

export async function writeDocument({ database }, path, fields) {
  act(() => database.setDocument(path, fields));
  await flushUpdates();
}

/** Renders the app with call functions that change the call document as the server's do. */
export async function renderCallApp(url = '/chat', options = {}) {
  const services = await renderApp(url, options);
  const { database } = services;
  function updateCall(fields) {
    database.setDocument(CALL_PATH, fields);
    return { call: database.records.get(CALL_PATH), iceServers: [] };
  }
  Object.assign(database.callables, {
    startCall: jest.fn(() => updateCall(createCallFields('me'))),
    acceptCall: jest.fn(() => updateCall({ state: 'active' })),
    endCall: jest.fn(({ reason }) => updateCall({ state: 'ended', endReason: reason })),
    sendCallHeartbeat: jest.fn(),
  });
  return { ...services, device: services.callEngine.state, callables: database.callables };
}

export async function renderIncomingCall() {
  const app = await renderCallApp('/workouts');
  await writeDocument(app, CALL_PATH, createCallFields('partner'));
  return app;
}

export async function renderConnectedCall() {
  const app = await renderIncomingCall();
  await pressControl('Accept');
  await flushUpdates();
  return app;
}
