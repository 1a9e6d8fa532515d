import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { ScreenModal } from './ScreenModal';

interface BottomSheetProps {
  isOpen: boolean;
  title: string;
  onClose(): void;
  /** iOS only: the sheet has left the screen. */
  onDismiss?(): void;
  children: ReactNode;
}

export function BottomSheet({ isOpen, title, onClose, onDismiss, children }: BottomSheetProps) {
  const insets = useSafeAreaInsets();
  return (
    <ScreenModal
      aria-label={title}
      visible={isOpen}
      transparent
      animationType="fade"
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={onClose}
          className="absolute inset-0 bg-black/60"
        />
        <View className="mt-auto max-h-[85%] rounded-t-[28px] border border-b-0 border-borderDefault bg-surfaceBase">
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ gap: 14, padding: 24, paddingBottom: insets.bottom + 20 }}
          >
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </ScreenModal>
  );
}
