import {
  Camera,
  Map,
  Marker,
  type CameraRef,
  type StyleSpecification,
} from '@maplibre/maplibre-react-native';
import { useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { colors } from '@/constants/colors';
import { durationsMs } from '@/constants/motion';
import { MAX_ZOOM, MIN_ZOOM } from '@/lib/domain/mapGeometry';
import type { Coordinates, MapViewProps } from '@/types/places';

/** Names no source, glyphs or sprite, so MapLibre has nothing to request. */
const PLAIN_STYLE: StyleSpecification = {
  version: 8,
  sources: {},
  layers: [
    { id: 'background', type: 'background', paint: { 'background-color': colors.surfaceBase } },
  ],
};

const toLngLat = ({ lat, lng }: Coordinates): [number, number] => [lng, lat];

/** Without `styleUrl`, or when that style fails to load, the markers show on a plain background. */
export function createMapLibreView(styleUrl: string | undefined) {
  return function MapLibreView(props: MapViewProps) {
    const { ref, size, initialCamera, markers, onCameraChange, onPress } = props;
    const cameraRef = useRef<CameraRef>(null);
    const [hasStyleFailed, setHasStyleFailed] = useState(false);
    const remoteStyle = hasStyleFailed ? undefined : styleUrl;
    const duration = useReducedMotion() ? 0 : durationsMs.standard;

    useImperativeHandle(ref, () => ({
      moveCamera: (camera) =>
        cameraRef.current?.easeTo({ center: toLngLat(camera), zoom: camera.zoom, duration }),
    }));

    return (
      <Map
        style={size}
        mapStyle={remoteStyle ?? PLAIN_STYLE}
        // A surface view would ignore the rounded corners around it.
        androidView="texture"
        attribution={remoteStyle !== undefined}
        attributionPosition={{ top: 12, left: 12 }}
        logo={false}
        touchRotate={false}
        touchPitch={false}
        onDidFailLoadingMap={() => setHasStyleFailed(true)}
        onRegionDidChange={({ nativeEvent: { center, zoom } }) =>
          onCameraChange({ lng: center[0], lat: center[1], zoom })
        }
        onPress={({ nativeEvent: { lngLat } }) => onPress?.({ lng: lngLat[0], lat: lngLat[1] })}
      >
        <Camera
          ref={cameraRef}
          initialViewState={{ center: toLngLat(initialCamera), zoom: initialCamera.zoom }}
          minZoom={MIN_ZOOM}
          maxZoom={MAX_ZOOM}
        />
        {markers.map((marker) => (
          <Marker
            key={marker.id}
            id={marker.id}
            lngLat={toLngLat(marker)}
            onPress={(event) => {
              event.stopPropagation();
              marker.onPress?.();
            }}
          >
            <View
              accessible
              role={marker.onPress ? 'button' : 'img'}
              aria-label={marker.label}
              onAccessibilityTap={marker.onPress}
            >
              {marker.view}
            </View>
          </Marker>
        ))}
      </Map>
    );
  };
}
