import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { getServices } from '@/lib/services/registry';
import { useCallStore } from '@/lib/stores/callStore';

const MARGIN = 16;
/** How far ahead a released view's velocity is projected, so that a flick changes the corner. */
const PROJECTION_SECONDS = 0.15;

/** Shows the user's camera in a corner of its parent. A drag moves it to another corner. */
export function SelfView() {
  const { CallVideo } = getServices();
  const stream = useCallStore(({ localStream, isCameraOn }) => (isCameraOn ? localStream : null));
  const isMirrored = useCallStore(({ cameraFacing }) => cameraFacing === 'user');
  const height = Math.round(useWindowDimensions().height * 0.17);
  const width = Math.round(height * 0.72);
  const [area, setArea] = useState({ width, height });

  // The view starts at the top right, so it moves left and down.
  const leftLimit = width - area.width;
  const bottomLimit = area.height - height;
  const translateX = useSharedValue(0);
  const translateY = useSharedValue(0);
  const dragGesture = Gesture.Pan()
    .onChange(({ changeX, changeY }) => {
      translateX.set(translateX.get() + changeX);
      translateY.set(translateY.get() + changeY);
    })
    .onEnd(({ velocityX, velocityY }) => {
      const isLeft = translateX.get() + velocityX * PROJECTION_SECONDS < leftLimit / 2;
      const isBottom = translateY.get() + velocityY * PROJECTION_SECONDS > bottomLimit / 2;
      translateX.set(withSpring(isLeft ? leftLimit : 0));
      translateY.set(withSpring(isBottom ? bottomLimit : 0));
    });
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: translateX.get() }, { translateY: translateY.get() }],
  }));

  return (
    <View
      pointerEvents="box-none"
      className="absolute items-end"
      style={{ top: 0, bottom: MARGIN, left: MARGIN, right: MARGIN }}
      onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
    >
      {stream && (
        <GestureDetector gesture={dragGesture}>
          <Animated.View style={[{ width, height }, dragStyle]}>
            <View className="flex-1 overflow-hidden rounded-card border-2 border-borderDefault bg-surfaceRaised">
              <CallVideo stream={stream} label="Your video" isMirrored={isMirrored} isOverlay />
            </View>
          </Animated.View>
        </GestureDetector>
      )}
    </View>
  );
}
