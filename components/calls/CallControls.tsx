import { View } from 'react-native';

import { flipCamera, toggleCamera, toggleMute } from '@/lib/stores/callActions';
import { useCallStore } from '@/lib/stores/callStore';

import { RoundButton } from './RoundButton';

export function CallControls({ onHangUp }: { onHangUp(): void }) {
  const isCapturing = useCallStore(({ localStream }) => localStream !== null);
  const hasCamera = useCallStore((state) => state.hasCamera);
  const isMuted = useCallStore((state) => state.isMuted);
  const isCameraOn = useCallStore((state) => state.isCameraOn);
  const isCameraPaused = hasCamera && !isCameraOn;
  const isVoiceOnly = isCapturing && !hasCamera;
  const cameraLabel = isCameraPaused ? 'Start video' : 'Stop video';
  return (
    <View className="mx-3 mb-3 flex-row rounded-[32px] border border-borderDefault bg-surfaceBase/95 px-1 pb-3 pt-4">
      <RoundButton
        icon={isMuted ? 'mic-off' : 'mic'}
        label={isMuted ? 'Unmute' : 'Mute'}
        tone={isMuted ? 'selected' : 'neutral'}
        isDisabled={!isCapturing}
        onPress={toggleMute}
      />
      <RoundButton
        icon={isCameraPaused || isVoiceOnly ? 'videocam-off' : 'videocam'}
        label={isVoiceOnly ? 'Voice only' : cameraLabel}
        tone={isCameraPaused ? 'selected' : 'neutral'}
        isDisabled={!hasCamera}
        onPress={toggleCamera}
      />
      <RoundButton
        icon="camera-reverse"
        label="Flip"
        isDisabled={!isCameraOn}
        onPress={flipCamera}
      />
      <RoundButton icon="close" label="Hang up" tone="negative" onPress={onHangUp} />
    </View>
  );
}
