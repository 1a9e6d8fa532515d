import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_CONTENT_STYLE } from '../Screen';

/** Scrolling fields above a `footer` that stays on top of the keyboard. For screens with no tab bar. */
export function FormBody({ children, footer }: { children: ReactNode; footer: ReactNode }) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + 24}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={{ ...SCREEN_CONTENT_STYLE, gap: 20, paddingTop: 6, flexGrow: 1 }}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View
          className="gap-2 bg-background px-6 pt-3"
          style={{ paddingBottom: insets.bottom + 16 }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height - insets.bottom)}
        >
          {footer}
        </View>
      </KeyboardStickyView>
    </>
  );
}
