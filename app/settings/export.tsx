import { useLocalSearchParams } from 'expo-router';

import { ExportContent } from '@/components/export/ExportContent';
import { ListFallback } from '@/components/shared/ListFallback';
import { Screen, ScrollContent } from '@/components/shared/Screen';
import { TitleBar } from '@/components/shared/TitleBar';
import { useExportedCouple } from '@/lib/stores/exportStore';
import { useCurrentUser } from '@/lib/stores/profile';

export default function ExportScreen() {
  const { coupleId = '' } = useLocalSearchParams<{ coupleId?: string }>();
  const couple = useExportedCouple(coupleId);
  const user = useCurrentUser();
  return (
    <Screen hue="accent" edges={['top', 'bottom']}>
      <TitleBar title="export" navigation="back" />
      {couple.value && user ? (
        <ExportContent couple={couple.value} user={user} />
      ) : (
        <ScrollContent>
          <ListFallback
            list={couple}
            skeletonHeights={[150, 220]}
            empty={{
              icon: 'archive-outline',
              hue: 'accent',
              title: 'Nothing to export',
              message: 'These records are no longer available. An archive is kept for 30 days.',
            }}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
