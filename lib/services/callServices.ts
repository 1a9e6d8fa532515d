import { PermissionsAndroid, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { mediaDevices, RTCPeerConnection, type MediaStream } from 'react-native-webrtc';

import { RING_TIMEOUT_MS } from '@/lib/domain/calls';
import type { CallAudio, CallServices } from '@/types/calls';
import type { WebRtc } from '@/types/webRtc';

import { createCallEngine } from './callEngine/createCallEngine';
import { DeviceCallVideo } from './callEngine/DeviceCallVideo';

const deviceWebRtc: WebRtc = {
  async getUserMedia(constraints) {
    // From Android 12, audio reaches Bluetooth earbuds only with this permission.
    if (Platform.OS === 'android' && Platform.Version >= 31) {
      await PermissionsAndroid.request('android.permission.BLUETOOTH_CONNECT');
    }
    return mediaDevices.getUserMedia(constraints);
  },
  releaseStream: (stream: MediaStream) => stream.release(),
  createConnection: (configuration) => new RTCPeerConnection(configuration),
};

const deviceCallAudio: CallAudio = {
  playRingtone() {
    // The pattern 0 leaves vibration to the app. The `default` category obeys the silent switch.
    InCallManager.startRingtone('_DEFAULT_', 0, 'default', RING_TIMEOUT_MS / 1_000);
    return () => InCallManager.stopRingtone();
  },
  playRingback() {
    InCallManager.startRingback('_DTMF_');
    return () => InCallManager.stopRingback();
  },
  startAudioSession() {
    InCallManager.start({ media: 'video' });
    return () => InCallManager.stop();
  },
};

export function createCallServices(): CallServices {
  return {
    callEngine: createCallEngine(deviceWebRtc),
    callAudio: deviceCallAudio,
    CallVideo: DeviceCallVideo,
  };
}
