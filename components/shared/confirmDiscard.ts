import { getServices } from '@/lib/services/registry';

/** Asks before unsaved input is dropped. Resolves with whether the user confirmed. */
export function confirmDiscard(dialog: { title: string; message: string }): Promise<boolean> {
  return getServices().requestConfirmation({
    ...dialog,
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}
