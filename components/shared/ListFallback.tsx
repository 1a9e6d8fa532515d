import { useIsOnline } from '@/lib/stores/connectionStore';
import type { RecordList } from '@/lib/stores/recordList';

import { MessagePanel, type MessagePanelProps } from './MessagePanel';
import { Skeleton } from './Skeleton';

interface ListFallbackProps {
  list: Pick<RecordList<unknown>, 'status' | 'retry'>;
  empty: MessagePanelProps;
  skeletonHeights?: number[];
}

/** What a list without rows shows: loading, offline, error or empty. */
export function ListFallback({
  list,
  empty,
  skeletonHeights = [112, 112, 112],
}: ListFallbackProps) {
  const isOnline = useIsOnline();
  if (list.status === 'ready') return <MessagePanel {...empty} />;
  if (!isOnline) {
    return (
      <MessagePanel
        icon="cloud-offline-outline"
        hue={empty.hue}
        title="Not on this phone yet"
        message="This will load as soon as you're back online."
      />
    );
  }
  if (list.status === 'loading') return <Skeleton heights={skeletonHeights} />;
  return (
    <MessagePanel
      icon="alert-circle-outline"
      hue="danger"
      title="We couldn't load this"
      message="Nothing was lost."
      action={{ label: 'Try again', onPress: list.retry }}
    />
  );
}
