import type { CallEngine, CallMedia } from '@/types/calls';
import type { VideoConstraints, WebRtc, WebRtcStream } from '@/types/webRtc';

import { createPeer } from './createPeer';

const VIDEO_CONSTRAINTS: VideoConstraints = {
  facingMode: 'user',
  width: 1280,
  height: 720,
  frameRate: 30,
};

/** Resolves with audio alone if the camera is refused or busy, and `null` if audio fails too. */
async function openStream(webRtc: WebRtc, includeCamera: boolean): Promise<WebRtcStream | null> {
  try {
    return await webRtc.getUserMedia({ audio: true, video: includeCamera && VIDEO_CONSTRAINTS });
  } catch (error) {
    // react-native-webrtc's error when every permission is refused. A retry would prompt again.
    const isRefused = (error as Error).name === 'SecurityError';
    return includeCamera && !isRefused ? openStream(webRtc, false) : null;
  }
}

/** Peer-to-peer calls on the WebRTC implementation that the entry point provides. */
export function createCallEngine(webRtc: WebRtc): CallEngine {
  return {
    async openMedia({ includeCamera }): Promise<CallMedia | null> {
      const stream = await openStream(webRtc, includeCamera);
      if (!stream) return null;
      // With one permission of the two, react-native-webrtc succeeds and omits the other track.
      const [microphone] = stream.getAudioTracks();
      const [camera] = stream.getVideoTracks();
      if (!microphone) {
        webRtc.releaseStream(stream);
        return null;
      }
      return {
        stream,
        hasCamera: camera !== undefined,
        setMuted(isMuted) {
          microphone.enabled = !isMuted;
        },
        setCameraOn(isCameraOn) {
          if (camera) camera.enabled = isCameraOn;
        },
        async setCameraFacing(facingMode) {
          await camera?.applyConstraints({ ...VIDEO_CONSTRAINTS, facingMode });
        },
        connectPeer: (options) =>
          createPeer(webRtc.createConnection({ iceServers: options.iceServers }), stream, options),
        release: () => webRtc.releaseStream(stream),
      };
    },
  };
}
