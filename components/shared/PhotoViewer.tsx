import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery } from 'react-native-zoom-toolkit';

import { colors } from '@/constants/colors';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Photo } from './Photo';
import { ScreenModal } from './ScreenModal';

interface PhotoViewerProps {
  photoPaths: string[];
  initialIndex?: number;
  onClose(): void;
  /** Draws a caption or actions below the photo at `index`. */
  renderFooter?(index: number): ReactNode;
}

/** Full-screen photos with swipe, pinch and double-tap zoom; a tap hides the controls. Render it to open it. */
export function PhotoViewer({
  photoPaths,
  initialIndex = 0,
  onClose,
  renderFooter,
}: PhotoViewerProps) {
  const [index, setIndex] = useState(initialIndex);
  const [areControlsVisible, setAreControlsVisible] = useState(true);
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return (
    <ScreenModal aria-label="Photo viewer" animationType="fade" onRequestClose={onClose}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
        <Gallery
          data={photoPaths}
          initialIndex={index}
          windowSize={3}
          tapOnEdgeToItem
          keyExtractor={(path) => path}
          onIndexChange={setIndex}
          onTap={() => setAreControlsVisible((isVisible) => !isVisible)}
          onSwipe={(direction) => direction === 'down' && onClose()}
          renderItem={(path, itemIndex) => (
            <View style={{ width, height }}>
              <Photo
                photo={path}
                size="full"
                contentFit="contain"
                alt={`Photo ${itemIndex + 1}`}
                className="flex-1"
              />
            </View>
          )}
        />
        <View
          pointerEvents="box-none"
          className={`absolute inset-0 justify-between px-6 ${areControlsVisible ? '' : 'hidden'}`}
          style={{ paddingTop: insets.top + 16, paddingBottom: insets.bottom + 16 }}
        >
          <View pointerEvents="box-none" className="flex-row items-center justify-between">
            <IconButton icon="close" label="Close photo" onPress={onClose} />
            {photoPaths.length > 1 && (
              <AppText variant="secondary" className="rounded-full bg-surfaceRaised px-3 py-1.5">
                {index + 1} of {photoPaths.length}
              </AppText>
            )}
          </View>
          {renderFooter?.(index)}
        </View>
      </GestureHandlerRootView>
    </ScreenModal>
  );
}
