import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { ActionButton } from '@/components/shared/ActionButton';
import { AppText } from '@/components/shared/AppText';
import { BottomSheet } from '@/components/shared/BottomSheet';
import { TextField } from '@/components/shared/form/TextField';
import { useSubmit } from '@/components/shared/form/useSubmit';
import { playSuccessHaptic } from '@/components/shared/haptics';
import { parseUserInput } from '@/lib/domain/fieldSchemas';
import { CHEER_EMOJI, cheerTextSchema, MAX_CHEER_LENGTH } from '@/lib/domain/workouts';
import { useCouple } from '@/lib/stores/coupleScope';
import { requestNotificationPermission } from '@/lib/stores/pushRegistration';
import { sendCheer } from '@/lib/stores/workoutStore';
import type { Workout } from '@/types/workouts';

/** Open while `workout` is set. A typed draft is kept when the sheet is dismissed. */
export function CheerSheet({ workout, onClose }: { workout: Workout | null; onClose(): void }) {
  const { partner } = useCouple();
  const [draft, setDraft] = useState('');
  const { submit, submitError } = useSubmit(async (emoji: string | null) => {
    if (!workout) return;
    const text = emoji ? null : parseUserInput(cheerTextSchema, draft);
    await sendCheer(workout, { emoji, text });
    playSuccessHaptic();
    if (text) setDraft('');
    onClose();
    void requestNotificationPermission();
  });

  return (
    <BottomSheet
      isOpen={workout !== null}
      title={`Cheer ${partner.displayName} on`}
      onClose={onClose}
    >
      <View className="flex-row gap-2">
        {CHEER_EMOJI.map((emoji) => (
          <Pressable
            key={emoji}
            role="button"
            aria-label={`Send ${emoji}`}
            onPress={() => submit(emoji)}
            className="aspect-square flex-1 items-center justify-center rounded-full bg-surfaceRaised active:opacity-70"
          >
            <AppText variant="statistic" allowFontScaling={false}>
              {emoji}
            </AppText>
          </Pressable>
        ))}
      </View>
      <TextField
        label="Or say something"
        placeholder="Proud of you!"
        value={draft}
        onChangeText={setDraft}
        characterLimit={MAX_CHEER_LENGTH}
        error={submitError ?? undefined}
        returnKeyType="send"
        onSubmitEditing={() => submit(null)}
      />
      <ActionButton label="Send cheer" onPress={() => submit(null)} />
    </BottomSheet>
  );
}
