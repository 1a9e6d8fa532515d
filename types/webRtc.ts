// The part of the WebRTC API that the call engine uses. react-native-webrtc and browsers both have it.
import type { CameraFacing, IceCandidate, IceServer } from './calls';

export interface VideoConstraints {
  facingMode: CameraFacing;
  width: number;
  height: number;
  frameRate: number;
}

export interface WebRtcTrack {
  enabled: boolean;
  applyConstraints(constraints: VideoConstraints): Promise<void>;
}

export interface WebRtcStream {
  getAudioTracks(): WebRtcTrack[];
  getVideoTracks(): WebRtcTrack[];
}

interface SessionDescription {
  type: 'offer' | 'answer';
  sdp: string;
}

export interface WebRtcConnection {
  connectionState: string;
  addTrack(track: WebRtcTrack, stream: WebRtcStream): unknown;
  addTransceiver(kind: 'video', init: { direction: 'recvonly' }): unknown;
  createOffer(options: { iceRestart: boolean }): Promise<{ sdp?: string }>;
  createAnswer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: SessionDescription): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  addIceCandidate(candidate: IceCandidate): Promise<void>;
  addEventListener(type: 'connectionstatechange', listener: () => void): void;
  addEventListener(
    type: 'icecandidate',
    listener: (event: { candidate: Partial<IceCandidate> | null }) => void,
  ): void;
  addEventListener(
    type: 'track',
    listener: (event: { streams: readonly WebRtcStream[] }) => void,
  ): void;
  close(): void;
}

export interface WebRtc {
  getUserMedia(constraints: {
    audio: true;
    video: VideoConstraints | false;
  }): Promise<WebRtcStream>;
  releaseStream(stream: WebRtcStream): void;
  createConnection(configuration: { iceServers: IceServer[] }): WebRtcConnection;
}
