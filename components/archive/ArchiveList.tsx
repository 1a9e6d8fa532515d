import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListFallback } from '@/components/shared/ListFallback';
import { Pill } from '@/components/shared/Pill';
import { Screen, SCREEN_CONTENT_STYLE, ScrollContent } from '@/components/shared/Screen';
import { Skeleton } from '@/components/shared/Skeleton';
import { TitleBar } from '@/components/shared/TitleBar';
import type { RecordList } from '@/lib/stores/recordList';
import type { StoredRecord } from '@/types/records';

import type { ArchiveSection } from './archiveSections';

interface ArchiveFrameProps {
  section: ArchiveSection;
  /** The section's name by default. */
  title?: string;
  header?: ReactElement;
}

function ArchiveFrame({
  section,
  title,
  children,
}: ArchiveFrameProps & { children: ReactElement }) {
  return (
    <Screen hue={section.color} edges={['top', 'bottom']}>
      <TitleBar title={title ?? section.name} navigation="back" />
      <View className="px-6 pb-3">
        <Pill icon="archive" label="Read-only archive" />
      </View>
      {children}
    </Screen>
  );
}

/** An archive screen without records: loading, offline, error or empty. */
export function ArchiveFallback({
  list,
  ...frameProps
}: ArchiveFrameProps & { list: Pick<RecordList<unknown>, 'status' | 'retry'> }) {
  const { icon, color } = frameProps.section;
  return (
    <ArchiveFrame {...frameProps}>
      <ScrollContent>
        {frameProps.header}
        <ListFallback list={list} empty={{ icon, hue: color, title: 'Nothing was saved here' }} />
      </ScrollContent>
    </ArchiveFrame>
  );
}

interface ArchiveListProps<T> extends ArchiveFrameProps {
  list: RecordList<T>;
  columnCount?: number;
  renderRecord(record: T, index: number): ReactElement;
}

/** A read-only screen of records that loads the next page at its end. */
export function ArchiveList<T extends StoredRecord>(props: ArchiveListProps<T>) {
  const { list, columnCount = 1, renderRecord, ...frameProps } = props;
  if (list.records.length === 0) return <ArchiveFallback {...frameProps} list={list} />;
  return (
    <ArchiveFrame {...frameProps}>
      <FlashList
        data={list.records}
        numColumns={columnCount}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <View className={columnCount === 1 ? 'pb-3' : 'p-0.5'}>{renderRecord(item, index)}</View>
        )}
        ListHeaderComponent={frameProps.header}
        ListFooterComponent={list.isLoadingMore ? <Skeleton heights={[88]} /> : null}
        onEndReached={list.loadMore}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
      />
    </ArchiveFrame>
  );
}
