import type { WebRtc } from '@/types/webRtc';

export const browserWebRtc: WebRtc = {
  getUserMedia: (constraints) => navigator.mediaDevices.getUserMedia(constraints),
  releaseStream: (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop()),
  createConnection(configuration) {
    const connection = new RTCPeerConnection(configuration);
    // A phone plays remote audio by itself; a browser needs an element for it.
    const speaker = Object.assign(new Audio(), { autoplay: true });
    connection.addEventListener('track', ({ track }) => {
      if (track.kind === 'audio') speaker.srcObject = new MediaStream([track]);
    });
    return connection;
  },
};
