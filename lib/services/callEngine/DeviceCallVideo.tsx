import { StyleSheet } from 'react-native';
import { RTCView, type MediaStream } from 'react-native-webrtc';

import type { CallVideoProps } from '@/types/calls';

export function DeviceCallVideo({ stream, label, isMirrored, isOverlay }: CallVideoProps) {
  return (
    <RTCView
      accessible
      accessibilityLabel={label}
      streamURL={(stream as MediaStream).toURL()}
      mirror={isMirrored}
      objectFit="cover"
      zOrder={isOverlay ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}
