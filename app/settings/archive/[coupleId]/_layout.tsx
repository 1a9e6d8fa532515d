import { useLocalSearchParams } from 'expo-router';

import { ListFallback } from '@/components/shared/ListFallback';
import { Screen, ScrollContent } from '@/components/shared/Screen';
import { ScreenStack } from '@/components/shared/ScreenStack';
import { TitleBar } from '@/components/shared/TitleBar';
import { useArchives } from '@/lib/stores/archiveStore';
import { CoupleScopeContext } from '@/lib/stores/coupleScope';

export const unstable_settings = { anchor: 'index' };

export default function ArchiveLayout() {
  const { coupleId } = useLocalSearchParams<{ coupleId: string }>();
  const { archives, ...list } = useArchives();
  const scope = archives.find(({ couple }) => couple.id === coupleId);
  if (scope) {
    return (
      <CoupleScopeContext value={scope}>
        <ScreenStack />
      </CoupleScopeContext>
    );
  }
  return (
    <Screen hue="partner" edges={['top', 'bottom']}>
      <TitleBar title="archive" navigation="back" />
      <ScrollContent>
        <ListFallback
          list={list}
          skeletonHeights={[200, 300]}
          empty={{
            icon: 'archive',
            hue: 'partner',
            title: 'This archive has ended',
            message: 'Its records are no longer kept.',
          }}
        />
      </ScrollContent>
    </Screen>
  );
}
