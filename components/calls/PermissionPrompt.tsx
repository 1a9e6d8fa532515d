import { useState } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/shared/ActionButton';
import { MessagePanel } from '@/components/shared/MessagePanel';
import { Screen, ScrollContent } from '@/components/shared/Screen';
import { getServices } from '@/lib/services/registry';
import { joinCall } from '@/lib/stores/callActions';
import { useCallStore, type CallDevice } from '@/lib/stores/callStore';
import { showErrorToast } from '@/lib/stores/feedbackStore';

const prompts = {
  camera: {
    icon: 'videocam-off',
    title: "Twofold can't use your camera",
    message: 'Allow camera access in Settings, or carry on with just your voice.',
  },
  microphone: {
    icon: 'mic-off',
    title: "Twofold can't use your microphone",
    message: 'A call needs it. Allow microphone access in Settings, then try again.',
  },
} as const;

export function PermissionPrompt({ device, onCancel }: { device: CallDevice; onCancel(): void }) {
  const isIncoming = useCallStore((state) => state.isIncoming);
  const [hasOpenedSettings, setHasOpenedSettings] = useState(false);

  function openSettings() {
    setHasOpenedSettings(true);
    getServices().openSystemSettings().catch(showErrorToast);
  }

  return (
    <Screen hue="partner" edges={['top', 'bottom']}>
      <ScrollContent>
        <MessagePanel hue="partner" {...prompts[device]} />
        <View className="gap-2.5">
          {hasOpenedSettings ? (
            <ActionButton label="Try again" icon="refresh" onPress={joinCall} />
          ) : (
            <ActionButton label="Open Settings" icon="settings-outline" onPress={openSettings} />
          )}
          {device === 'camera' && (
            <ActionButton
              label="Use voice only"
              icon="call-outline"
              variant="secondary"
              onPress={() => joinCall({ includeCamera: false })}
            />
          )}
          <ActionButton
            label={isIncoming ? 'Decline' : 'Cancel'}
            variant="text"
            onPress={onCancel}
          />
        </View>
      </ScrollContent>
    </Screen>
  );
}
