import type { CallAudio, CallEngine, CameraFacing, PeerOptions } from '@/types/calls';

interface FakeCallState {
  permissions: { microphone: boolean; camera: boolean };
  isCapturing: boolean;
  isMuted: boolean;
  isCameraOn: boolean;
  facing: CameraFacing;
  /** The callbacks of the open peer, through which a test reports a state change. */
  peer: PeerOptions | null;
}

/** Connects at once and carries no media. `state` shows and controls what a device would do. */
export function createFakeCallEngine(): CallEngine & { state: FakeCallState } {
  const state: FakeCallState = {
    permissions: { microphone: true, camera: true },
    isCapturing: false,
    isMuted: false,
    isCameraOn: false,
    facing: 'user',
    peer: null,
  };
  const updateState = (change: Partial<FakeCallState>) => void Object.assign(state, change);

  function connectPeer(peer: PeerOptions) {
    updateState({ peer });
    const timer = setTimeout(() => {
      peer.onRemoteStream({});
      peer.onStateChange('connected');
    });
    return {
      applyNegotiation: () => undefined,
      close() {
        clearTimeout(timer);
        updateState({ peer: null });
      },
    };
  }

  return {
    state,
    async openMedia({ includeCamera }) {
      if (!state.permissions.microphone) return null;
      const hasCamera = includeCamera && state.permissions.camera;
      updateState({ isCapturing: true, isMuted: false, isCameraOn: hasCamera, facing: 'user' });
      return {
        stream: {},
        hasCamera,
        setMuted: (isMuted) => updateState({ isMuted }),
        setCameraOn: (isCameraOn) => updateState({ isCameraOn }),
        setCameraFacing: async (facing) => updateState({ facing }),
        connectPeer,
        release: () => updateState({ isCapturing: false }),
      };
    },
  };
}

/** Plays nothing. `activeSounds` holds the names of what a phone would be playing. */
export function createFakeCallAudio(): CallAudio & { activeSounds: Set<string> } {
  const activeSounds = new Set<string>();
  function startSound(name: string) {
    activeSounds.add(name);
    return () => void activeSounds.delete(name);
  }
  return {
    activeSounds,
    playRingtone: () => startSound('ringtone'),
    playRingback: () => startSound('ringback'),
    startAudioSession: () => startSound('audioSession'),
  };
}
