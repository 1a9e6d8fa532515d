import { View } from 'react-native';

import { ActionButton } from '@/components/shared/ActionButton';
import { AppText } from '@/components/shared/AppText';
import { IconTile } from '@/components/shared/Icon';
import { SummaryRow } from '@/components/shared/SummaryRow';
import { Surface } from '@/components/shared/Surface';
import { formatCount } from '@/lib/domain/text';
import { discardExport } from '@/lib/stores/exportStore';
import type { ExportSummary, MissingPhoto } from '@/types/export';

/** The album and the manifest list all of them. */
const MAX_LISTED_PHOTO_COUNT = 20;

function formatFileSize(byteCount: number): string {
  if (byteCount >= 1e9) return `${(byteCount / 1e9).toFixed(1)} GB`;
  if (byteCount >= 1e6) return `${(byteCount / 1e6).toFixed(1)} MB`;
  return `${Math.ceil(byteCount / 1e3)} KB`;
}

function MissingPhotoList({ photos }: { photos: MissingPhoto[] }) {
  const unlistedCount = photos.length - MAX_LISTED_PHOTO_COUNT;
  return (
    <Surface>
      <SummaryRow
        leading={<IconTile name="image-outline" color="meals" />}
        title={`${formatCount(photos.length, 'photo')} not included`}
        trailing={null}
      />
      {photos.slice(0, MAX_LISTED_PHOTO_COUNT).map(({ file, description }) => (
        <AppText key={file} variant="secondary">
          {description}
        </AppText>
      ))}
      {unlistedCount > 0 && (
        <AppText variant="secondary">And {unlistedCount} more, listed in the album.</AppText>
      )}
      <AppText variant="caption" color="textSecondary">
        A photo may still be uploading from the phone that added it, or the connection dropped.
        Export again later to include it.
      </AppText>
    </Surface>
  );
}

export function ExportResult({ fileName, summary }: { fileName: string; summary: ExportSummary }) {
  const { byteCount, recordCount, photoCount, missingPhotos } = summary;
  return (
    <>
      <View role="status" className="items-center gap-2 py-4">
        <IconTile name="checkmark" color="success" size={64} />
        <AppText variant="subtitle" className="mt-1 text-center">
          your export is ready
        </AppText>
        <AppText variant="secondary" color="textSecondary" className="text-center">
          Save it, unzip it on a computer, and open index.html to read your album.
        </AppText>
      </View>
      {missingPhotos.length > 0 && <MissingPhotoList photos={missingPhotos} />}
      <Surface>
        <SummaryRow
          leading={<IconTile name="archive" />}
          title={fileName}
          subtitle={[
            formatCount(recordCount, 'record'),
            formatCount(photoCount, 'photo'),
            formatFileSize(byteCount),
          ].join(' · ')}
          trailing={null}
        />
      </Surface>
      <ActionButton variant="text" label="Remove from this phone" onPress={discardExport} />
    </>
  );
}
