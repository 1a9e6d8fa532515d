import { getServices } from '@/lib/services/registry';
import { showErrorToast } from '@/lib/stores/feedbackStore';

/** Asks before `deleteRecord` runs, and shows its failure. Resolves with whether it succeeded. */
export async function confirmDeletion(
  dialog: { title: string; message: string; confirmLabel?: string },
  deleteRecord: () => Promise<void>,
): Promise<boolean> {
  const confirmation = { confirmLabel: 'Delete', isDestructive: true, ...dialog };
  if (!(await getServices().requestConfirmation(confirmation))) return false;
  try {
    await deleteRecord();
    return true;
  } catch (error) {
    showErrorToast(error);
    return false;
  }
}
