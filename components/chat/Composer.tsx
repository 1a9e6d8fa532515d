import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { textInputDefaults } from '@/components/shared/form/TextField';
import { playSelectionHaptic } from '@/components/shared/haptics';
import { IconButton } from '@/components/shared/IconButton';
import { PhotoSourceSheet } from '@/components/shared/PhotoSourceSheet';
import { MAX_MESSAGE_LENGTH } from '@/lib/domain/chat';
import { countCodePoints, formatNumber } from '@/lib/domain/text';
import { readDraft, saveDraft, sendPhotoMessage, sendTextMessage } from '@/lib/stores/chatStore';
import { useTypingReporter } from '@/lib/stores/chatTyping';
import { useCouple } from '@/lib/stores/coupleScope';
import { showErrorToast } from '@/lib/stores/feedbackStore';
import type { PickedPhoto } from '@/types/media';

const MAX_PHOTO_SELECTION = 10;

function LengthCounter({ length }: { length: number }) {
  if (length < MAX_MESSAGE_LENGTH * 0.9) return null;
  const isTooLong = length > MAX_MESSAGE_LENGTH;
  const count = `${formatNumber(length)} / ${formatNumber(MAX_MESSAGE_LENGTH)}`;
  return (
    <AppText
      role={isTooLong ? 'alert' : undefined}
      variant="caption"
      color={isTooLong ? 'danger' : 'textTertiary'}
      className="text-right"
    >
      {isTooLong ? `Too long to send · ${count}` : count}
    </AppText>
  );
}

export function Composer() {
  const coupleId = useCouple().couple.id;
  const [draft, setDraft] = useState(() => readDraft(coupleId));
  const [isPhotoSheetOpen, setIsPhotoSheetOpen] = useState(false);
  const { reportTyping, resetThrottle } = useTypingReporter();
  const length = countCodePoints(draft.trim());
  const isTooLong = length > MAX_MESSAGE_LENGTH;

  function updateDraft(text: string) {
    setDraft(text);
    saveDraft(coupleId, text);
  }

  function handleChangeText(text: string) {
    updateDraft(text);
    if (text.trim() !== '') reportTyping();
  }

  async function sendDraft() {
    updateDraft('');
    resetThrottle();
    playSelectionHaptic();
    try {
      await sendTextMessage(coupleId, draft);
    } catch (error) {
      updateDraft(draft + readDraft(coupleId));
      showErrorToast(error);
    }
  }

  async function sendPhotos(photos: PickedPhoto[]) {
    // One at a time keeps the selection's order, and one unreadable file does not stop the rest.
    for (const photo of photos) await sendPhotoMessage(coupleId, photo).catch(showErrorToast);
  }

  return (
    <View className="gap-1 bg-background px-6 pb-2.5 pt-2">
      <LengthCounter length={length} />
      <View className="flex-row items-end gap-2">
        <IconButton
          icon="image-outline"
          label="Send a photo"
          onPress={() => setIsPhotoSheetOpen(true)}
        />
        {/* No maxLength, rewriting or send on return: each would interrupt Korean composition. */}
        <TextInput
          {...textInputDefaults}
          multiline
          aria-label="Message"
          placeholder="Message"
          value={draft}
          onChangeText={handleChangeText}
          className={`max-h-32 min-h-11 min-w-0 flex-1 rounded-card border bg-surfaceRaised px-4 py-[11px] outline-none ${isTooLong ? 'border-danger' : 'border-surfaceRaised'}`}
        />
        <IconButton
          variant="primary"
          icon="arrow-up"
          label="Send"
          isDisabled={length === 0 || isTooLong}
          onPress={sendDraft}
        />
      </View>
      <PhotoSourceSheet
        isOpen={isPhotoSheetOpen}
        title="Send a photo"
        selectionLimit={MAX_PHOTO_SELECTION}
        onClose={() => setIsPhotoSheetOpen(false)}
        onPick={sendPhotos}
      />
    </View>
  );
}
