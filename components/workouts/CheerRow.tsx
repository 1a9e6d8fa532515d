import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Avatar } from '@/components/shared/Avatar';
import { confirmDeletion } from '@/components/shared/confirmDeletion';
import { IconButton } from '@/components/shared/IconButton';
import { SyncStatus } from '@/components/shared/SyncStatus';
import { getMember } from '@/lib/domain/couple';
import { useCouple } from '@/lib/stores/coupleScope';
import { deleteCheer } from '@/lib/stores/workoutStore';
import type { Cheer } from '@/types/workouts';

const DELETION_DIALOG = {
  title: 'Remove this cheer?',
  message: 'It disappears for both of you.',
  confirmLabel: 'Remove',
};

export function CheerRow({ cheer }: { cheer: Cheer }) {
  const author = getMember(useCouple(), cheer.fromUserId);
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      <Avatar member={author} size={32} />
      <View className="flex-1 gap-1">
        <AppText variant={cheer.emoji ? 'statistic' : 'body'}>{cheer.emoji ?? cheer.text}</AppText>
        <SyncStatus recordPath={cheer.documentPath} />
      </View>
      {author.role === 'me' && (
        <IconButton
          icon="close"
          label="Remove cheer"
          onPress={() => confirmDeletion(DELETION_DIALOG, () => deleteCheer(cheer))}
        />
      )}
    </View>
  );
}
