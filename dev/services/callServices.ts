import { createCallEngine } from '@/lib/services/callEngine/createCallEngine';
import type { CallServices } from '@/types/calls';

import { BrowserCallVideo } from '../browser/BrowserCallVideo';
import { browserWebRtc } from '../browser/browserWebRtc';
import { createFakeCallAudio, createFakeCallEngine } from '../fakes/fakeCallEngine';
import { FakeCallVideo } from '../fakes/FakeCallVideo';
import type { Runtime } from './runtime';

export function createDevCallServices(runtime: Runtime): CallServices {
  if (runtime === 'developmentBuild') {
    // react-native-webrtc throws at import without its native module.
    const device: typeof import('@/lib/services/callServices') = require('@/lib/services/callServices');
    return device.createCallServices();
  }
  const callAudio = createFakeCallAudio();
  return runtime === 'browser'
    ? { callEngine: createCallEngine(browserWebRtc), callAudio, CallVideo: BrowserCallVideo }
    : { callEngine: createFakeCallEngine(), callAudio, CallVideo: FakeCallVideo };
}
