import { useState } from 'react';

import { ActionButton } from '@/components/shared/ActionButton';
import { BottomSheet } from '@/components/shared/BottomSheet';
import { confirmDiscard } from '@/components/shared/confirmDiscard';
import { TextField } from '@/components/shared/form/TextField';
import { useSubmit } from '@/components/shared/form/useSubmit';
import { parseUserInput } from '@/lib/domain/fieldSchemas';
import { captionSchema, MAX_CAPTION_LENGTH } from '@/lib/domain/tripAlbum';
import { saveCaption } from '@/lib/stores/tripPhotoStore';
import type { TripPhoto } from '@/types/trips';

/** Edits the caption of the user's own photo. Render it to open it. */
export function CaptionSheet({ photo, onClose }: { photo: TripPhoto; onClose(): void }) {
  const [draft, setDraft] = useState(photo.caption ?? '');
  const isChanged = draft.trim() !== (photo.caption ?? '');
  const { submit, submitError } = useSubmit(async () => {
    if (isChanged) await saveCaption(photo, parseUserInput(captionSchema, draft));
    onClose();
  });

  async function confirmClose() {
    const canClose =
      !isChanged ||
      (await confirmDiscard({
        title: 'Discard this caption?',
        message: "It hasn't been saved.",
      }));
    if (canClose) onClose();
  }

  return (
    <BottomSheet isOpen title="Say something about this photo" onClose={confirmClose}>
      <TextField
        label="Caption"
        placeholder="Where were you? What happened?"
        value={draft}
        onChangeText={setDraft}
        characterLimit={MAX_CAPTION_LENGTH}
        error={submitError ?? undefined}
        autoFocus
        multiline
      />
      <ActionButton label="Save caption" onPress={submit} />
    </BottomSheet>
  );
}
