import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/shared/IconButton';
import {
  clampZoom,
  clusterPins,
  fitCamera,
  getCoordinatesAtOffset,
  getScreenOffset,
  MAX_ZOOM,
} from '@/lib/domain/mapGeometry';
import { placeStatusLabels } from '@/lib/domain/places';
import { getServices } from '@/lib/services/registry';
import type { Coordinates, MapHandle, MapMarker, MapSize, PlaceStatus } from '@/types/places';

import { ClusterPin, MapPin } from './MapPin';

export interface Pin extends Coordinates {
  id: string;
  name: string;
  status?: PlaceStatus;
}

interface MapCanvasProps {
  pins: Pin[];
  /** The map moves to show these, at first and whenever they change. */
  focus: Coordinates[];
  selectedId?: string | null;
  onSelect?(pinId: string): void;
  /** Without it, the map is a picture with no controls. */
  onPress?(coordinates: Coordinates): void;
}

/** Pins closer than this many points would overlap. */
const CLUSTER_RADIUS = 46;

/** Keeps fitted pins clear of the edges and the zoom buttons. */
const FIT_MARGIN = 72;

/** The bottom part of the map that a selected pin's preview card may cover. */
const PREVIEW_HEIGHT = 180;

function MeasuredMap({ size, ...props }: MapCanvasProps & { size: MapSize }) {
  const { pins, focus, selectedId, onSelect, onPress } = props;
  const { MapView } = getServices();
  const mapRef = useRef<MapHandle>(null);
  const fitSize = {
    width: Math.max(size.width - 2 * FIT_MARGIN, FIT_MARGIN),
    height: Math.max(size.height - 2 * FIT_MARGIN, FIT_MARGIN),
  };
  const fittedCamera = fitCamera(focus, fitSize);
  const [initialCamera] = useState(fittedCamera);
  const [camera, setCamera] = useState(fittedCamera);

  // Only a new focus moves the map. A new size, such as when a notice appears, does not.
  const showFocus = useEffectEvent(() => mapRef.current?.moveCamera(fittedCamera));
  const focusKey = focus.map(({ lat, lng }) => `${lat},${lng}`).join(' ');
  const shownFocusKey = useRef(focusKey);
  useEffect(() => {
    if (focusKey !== shownFocusKey.current) showFocus();
    shownFocusKey.current = focusKey;
  }, [focusKey]);

  // Quarter steps keep clusters steady during a pinch.
  const clusterZoom = Math.round(camera.zoom * 4) / 4;
  const clusters = useMemo(
    () => clusterPins(pins, clusterZoom, CLUSTER_RADIUS),
    [pins, clusterZoom],
  );

  /** Zooms in on a cluster. Pins that no zoom separates are selected in turn. */
  function openCluster(cluster: Pin[]) {
    const target = fitCamera(cluster, fitSize, MAX_ZOOM);
    if (clusterPins(cluster, target.zoom, CLUSTER_RADIUS).length > 1) {
      return mapRef.current?.moveCamera(target);
    }
    const nextPin =
      cluster[(cluster.findIndex(({ id }) => id === selectedId) + 1) % cluster.length];
    if (!nextPin) return;
    onSelect?.(nextPin.id);
    if (getScreenOffset(nextPin, camera).y > size.height / 2 - PREVIEW_HEIGHT) {
      const center = getCoordinatesAtOffset(
        { x: 0, y: PREVIEW_HEIGHT / 2 },
        { ...camera, ...nextPin },
      );
      mapRef.current?.moveCamera({ ...center, zoom: camera.zoom });
    }
  }

  function createMarker(cluster: [Pin, ...Pin[]]): MapMarker {
    const [{ name, status, ...position }] = cluster;
    const isSelected = cluster.some(({ id }) => id === selectedId);
    const marker = { ...position, onPress: onSelect && (() => openCluster(cluster)) };
    if (cluster.length > 1) {
      const view = <ClusterPin count={cluster.length} isSelected={isSelected} />;
      return { ...marker, label: `${cluster.length} places`, view };
    }
    const label = status ? `${name}, ${placeStatusLabels[status]}` : name;
    return { ...marker, label, view: <MapPin status={status} isSelected={isSelected} /> };
  }

  // Markers are native views, so only those on the screen or half a screen from it are mounted.
  const markers = clusters
    .filter(([firstPin]) => {
      const { x, y } = getScreenOffset(firstPin, camera);
      return Math.abs(x) < size.width && Math.abs(y) < size.height;
    })
    .map(createMarker);

  function changeZoom(zoomChange: number) {
    mapRef.current?.moveCamera({ ...camera, zoom: clampZoom(camera.zoom + zoomChange) });
  }

  return (
    <View className="absolute inset-0" style={{ pointerEvents: onPress ? 'auto' : 'none' }}>
      <MapView
        ref={mapRef}
        size={size}
        initialCamera={initialCamera}
        markers={markers}
        onCameraChange={setCamera}
        onPress={onPress}
      />
      {onPress && (
        <View className="absolute right-2.5 top-2.5 gap-1.5">
          <IconButton variant="overlay" icon="add" label="Zoom in" onPress={() => changeZoom(1)} />
          <IconButton
            variant="overlay"
            icon="remove"
            label="Zoom out"
            onPress={() => changeZoom(-1)}
          />
          <IconButton
            variant="overlay"
            icon="scan-outline"
            label="Recenter map"
            onPress={() => mapRef.current?.moveCamera(fittedCamera)}
          />
        </View>
      )}
    </View>
  );
}

/** A map that fits `focus` and clusters `pins`. `className` gives it its size and corners. */
export function MapCanvas({ className, ...props }: MapCanvasProps & { className: string }) {
  const [size, setSize] = useState<MapSize>();
  return (
    <View
      testID="map"
      className={`overflow-hidden bg-surfaceBase ${className}`}
      onLayout={({
        nativeEvent: {
          layout: { width, height },
        },
      }) => {
        // A screen that another one covers can report an empty layout.
        if (width > 0 && height > 0) setSize({ width, height });
      }}
    >
      {size && <MeasuredMap {...props} size={size} />}
    </View>
  );
}
