import { Notice } from '@/components/shared/Notice';
import { formatCount } from '@/lib/domain/text';
import { useUnsentRecordCount } from '@/lib/stores/unsentRecords';

export function UnsentChangesNotice({ coupleId }: { coupleId: string }) {
  const unsentCount = useUnsentRecordCount(coupleId);
  if (unsentCount === 0) return null;
  return (
    <Notice
      icon="time-outline"
      color="meals"
      message={`${formatCount(unsentCount, 'change')} not sent yet. An export includes only what has been sent.`}
    />
  );
}
