import { useRef } from 'react';
import { Platform, Pressable, View } from 'react-native';

import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { IconTile, type IconName } from './Icon';

export interface SheetAction {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
  onPress(): void;
}

interface ActionSheetProps {
  isOpen: boolean;
  title: string;
  actions: SheetAction[];
  onClose(): void;
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  const deferredAction = useRef<SheetAction | null>(null);

  function selectAction(action: SheetAction) {
    sheetProps.onClose();
    // iOS cannot present a picker, alert or modal until this sheet has left the screen.
    if (Platform.OS === 'ios') deferredAction.current = action;
    else action.onPress();
  }

  function runDeferredAction() {
    deferredAction.current?.onPress();
    deferredAction.current = null;
  }

  return (
    <BottomSheet {...sheetProps} onDismiss={runDeferredAction}>
      <View className="gap-1">
        {actions.map((action) => (
          <Pressable
            key={action.label}
            role="button"
            aria-label={action.label}
            onPress={() => selectAction(action)}
            className="flex-row items-center gap-3.5 py-1.5 active:opacity-70"
          >
            <IconTile name={action.icon} color={action.isDestructive ? 'danger' : 'accent'} />
            <AppText color={action.isDestructive ? 'danger' : 'textPrimary'} className="flex-1">
              {action.label}
            </AppText>
          </Pressable>
        ))}
      </View>
    </BottomSheet>
  );
}
