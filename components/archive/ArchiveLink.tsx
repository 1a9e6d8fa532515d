import { router } from 'expo-router';

import { IconTile } from '@/components/shared/Icon';
import { Photo } from '@/components/shared/Photo';
import { SummaryRow } from '@/components/shared/SummaryRow';
import { Surface } from '@/components/shared/Surface';
import { useCouple } from '@/lib/stores/coupleScope';

import type { ArchiveSection } from './archiveSections';

interface ArchiveLinkProps {
  section: ArchiveSection;
  recordId: string;
  title: string;
  subtitle: string;
  photoPath: string | null | undefined;
}

/** A place or a trip, which opens its visits or its album. */
export function ArchiveLink({ section, recordId, photoPath, ...textProps }: ArchiveLinkProps) {
  const { couple } = useCouple();
  const thumbnail = photoPath ? (
    <Photo photo={photoPath} className="h-[72px] w-[72px] rounded-inner" />
  ) : (
    <IconTile name={section.icon} color={section.color} size={72} />
  );
  return (
    <Surface
      className="p-3"
      onPress={() => router.push(`/settings/archive/${couple.id}/${section.name}/${recordId}`)}
    >
      <SummaryRow leading={thumbnail} {...textProps} />
    </Surface>
  );
}
