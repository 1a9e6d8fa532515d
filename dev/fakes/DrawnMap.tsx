import { useEffect, useImperativeHandle, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import {
  clampZoom,
  getCoordinatesAtOffset,
  getScreenOffset,
  type Point,
} from '@/lib/domain/mapGeometry';
import type { MapCamera, MapViewProps } from '@/types/places';

import { drawCity } from './drawCity';

/** The box in which a marker is centered; wider than any marker. */
const MARKER_BOX_SIZE = 200;

const WHEEL_PIXELS_PER_ZOOM_LEVEL = 300;

function panCamera(camera: MapCamera, { x, y }: Point): MapCamera {
  return { ...getCoordinatesAtOffset({ x: -x, y: -y }, camera), zoom: camera.zoom };
}

/** Keeps the coordinates at `anchor`, an offset from the center, where they are on the screen. */
function zoomCamera(camera: MapCamera, zoomChange: number, anchor: Point): MapCamera {
  const zoom = clampZoom(camera.zoom + zoomChange);
  return panCamera({ ...getCoordinatesAtOffset(anchor, camera), zoom }, anchor);
}

/** Stands in for MapLibre: the projection and gestures are real, and the streets are invented. */
export function DrawnMap(props: MapViewProps) {
  const { ref, size, initialCamera, markers, onCameraChange, onPress } = props;
  const [camera, setCamera] = useState(initialCamera);
  useImperativeHandle(ref, () => ({ moveCamera: setCamera }));
  useEffect(() => onCameraChange(camera), [camera, onCameraChange]);

  const toOffset = (x: number, y: number) => ({ x: x - size.width / 2, y: y - size.height / 2 });
  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX: x, changeY: y }) => setCamera((current) => panCamera(current, { x, y })));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      setCamera((current) => zoomCamera(current, Math.log2(scaleChange), toOffset(focalX, focalY))),
    );
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x, y }) => onPress?.(getCoordinatesAtOffset(toOffset(x, y), camera)));

  // React Native's types lack this browser event, and a phone ignores it.
  const wheelProps = {
    onWheel({ deltaY, clientX, clientY, currentTarget }: React.WheelEvent) {
      const { left, top } = currentTarget.getBoundingClientRect();
      const anchor = toOffset(clientX - left, clientY - top);
      setCamera((current) => zoomCamera(current, -deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL, anchor));
    },
  };

  return (
    <GestureHandlerRootView style={size} {...wheelProps}>
      <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}>
        <View style={size} collapsable={false} aria-hidden>
          <Svg
            {...size}
            viewBox={[-size.width / 2, -size.height / 2, size.width, size.height].join(' ')}
            style={{ pointerEvents: 'none' }}
          >
            {drawCity(camera, size).map(({ path, fill = 'none', ...strokeProps }, index) => (
              <Path key={index} d={path} fill={fill} strokeLinejoin="round" {...strokeProps} />
            ))}
          </Svg>
        </View>
      </GestureDetector>
      {markers.map((marker) => {
        const { x, y } = getScreenOffset(marker, camera);
        const left = x + (size.width - MARKER_BOX_SIZE) / 2;
        const top = y + (size.height - MARKER_BOX_SIZE) / 2;
        return (
          <View key={marker.id} style={[styles.markerBox, { left, top }]}>
            {marker.onPress ? (
              <Pressable role="button" aria-label={marker.label} onPress={marker.onPress}>
                {marker.view}
              </Pressable>
            ) : (
              <View role="img" aria-label={marker.label} style={styles.staticMarker}>
                {marker.view}
              </View>
            )}
          </View>
        );
      })}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  markerBox: {
    position: 'absolute',
    width: MARKER_BOX_SIZE,
    height: MARKER_BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  staticMarker: { pointerEvents: 'none' },
});
