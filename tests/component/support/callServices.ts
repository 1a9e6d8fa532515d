import { createFakeCallAudio, createFakeCallEngine } from '@/dev/fakes/fakeCallEngine';
import { FakeCallVideo } from '@/dev/fakes/FakeCallVideo';

export function createTestCallServices() {
  return {
    callEngine: createFakeCallEngine(),
    callAudio: createFakeCallAudio(),
    CallVideo: FakeCallVideo,
  };
}
