import { useState } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { ActionButton } from '@/components/shared/ActionButton';
import { AppText } from '@/components/shared/AppText';
import { IconButton } from '@/components/shared/IconButton';
import { ScreenModal } from '@/components/shared/ScreenModal';
import { formatCoordinates } from '@/lib/domain/coordinates';
import type { Coordinates } from '@/types/places';

import { MapCanvas } from './MapCanvas';

interface MapPickerProps {
  initialPosition: Coordinates | null;
  /** What the map shows at first when there is no `initialPosition`. */
  fallbackFocus: Coordinates[];
  onPick(position: Coordinates): void;
  onClose(): void;
}

const POSITION_PIN_ID = 'position';

export function createPositionPinProps(position: Coordinates | null) {
  const pins = position ? [{ ...position, id: POSITION_PIN_ID, name: 'Chosen spot' }] : [];
  return { pins, selectedId: POSITION_PIN_ID };
}

/** Fills the screen, so that dragging the map never scrolls the form. */
export function MapPicker({ initialPosition, fallbackFocus, onPick, onClose }: MapPickerProps) {
  const [position, setPosition] = useState(initialPosition);
  const positionText = position && formatCoordinates(position);
  return (
    <ScreenModal aria-label="Pick on map" animationType="fade" onRequestClose={onClose}>
      <SafeAreaProvider>
        <View className="flex-1 bg-background">
          <SafeAreaView style={{ flex: 1 }}>
            <View className="flex-row items-center gap-3 px-6 py-4">
              <IconButton icon="close" label="Close map" onPress={onClose} />
              <View className="flex-1">
                <AppText role="heading" variant="heading">
                  Where is it?
                </AppText>
                <AppText variant="caption" color="textSecondary" aria-live="polite">
                  {positionText
                    ? `${positionText.lat}, ${positionText.lng}`
                    : 'Tap the map to drop a pin.'}
                </AppText>
              </View>
            </View>
            <MapCanvas
              className="flex-1"
              {...createPositionPinProps(position)}
              focus={initialPosition ? [initialPosition] : fallbackFocus}
              onPress={setPosition}
            />
            <View className="px-6 py-4">
              <ActionButton
                label="Use this spot"
                isDisabled={!position}
                onPress={() => position && onPick(position)}
              />
            </View>
          </SafeAreaView>
        </View>
      </SafeAreaProvider>
    </ScreenModal>
  );
}
