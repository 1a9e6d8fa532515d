import { useLocalSearchParams } from 'expo-router';

import { FallbackScreen } from '@/components/shared/FallbackScreen';
import { ScreenStack } from '@/components/shared/ScreenStack';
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
    <FallbackScreen
      title="archive"
      navigation="back"
      edges={['top', 'bottom']}
      list={list}
      skeletonHeights={[200, 300]}
      empty={{
        icon: 'archive',
        hue: 'partner',
        title: 'This archive has ended',
        message: 'Its records are no longer kept.',
      }}
    />
  );
}
