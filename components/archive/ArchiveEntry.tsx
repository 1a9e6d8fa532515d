import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Avatar } from '@/components/shared/Avatar';
import { Surface } from '@/components/shared/Surface';
import { SyncStatus } from '@/components/shared/SyncStatus';
import { ZoomablePhoto } from '@/components/shared/ZoomablePhoto';
import { getMember } from '@/lib/domain/couple';
import { useCouple } from '@/lib/stores/coupleScope';

interface ArchiveEntryProps {
  recordPath: string;
  authorId: string;
  dateText: string;
  title?: string;
  detail?: string | null;
  /** The author's own words. */
  text: string | null;
  photoPath: string | null;
}

/** One authored record of any kind, with no way to change it. */
export function ArchiveEntry(props: ArchiveEntryProps) {
  const { recordPath, authorId, dateText, title, detail, text, photoPath } = props;
  const author = getMember(useCouple(), authorId);
  return (
    <Surface className="gap-2.5 p-4">
      <View className="flex-row items-center gap-2.5">
        <Avatar member={author} size={32} />
        <View className="flex-1">
          <AppText variant="secondary" weight="medium" numberOfLines={1}>
            {author.role === 'me' ? 'You' : author.displayName}
          </AppText>
          <AppText variant="caption" color="textTertiary">
            {dateText}
          </AppText>
        </View>
      </View>
      {photoPath && (
        <ZoomablePhoto
          photo={photoPath}
          alt={`Photo by ${author.displayName}, ${dateText}`}
          className="aspect-[16/10] rounded-inner"
        />
      )}
      {title ? (
        <View>
          <AppText variant="heading">{title}</AppText>
          {detail ? (
            <AppText variant="caption" color="textSecondary">
              {detail}
            </AppText>
          ) : null}
        </View>
      ) : null}
      {text ? <AppText selectable>{text}</AppText> : null}
      <SyncStatus recordPath={recordPath} />
    </Surface>
  );
}
