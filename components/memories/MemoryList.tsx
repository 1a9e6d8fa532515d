import { FlashList } from '@shopify/flash-list';
import { useMemo, type ComponentProps } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { ListFallback } from '@/components/shared/ListFallback';
import { SCREEN_CONTENT_STYLE, ScrollContent } from '@/components/shared/Screen';
import { createMemoryListRows } from '@/lib/domain/memories';
import type { Memory } from '@/types/memories';
import type { CalendarDate } from '@/types/records';

import { MemoryCard } from './MemoryCard';

type FallbackProps = ComponentProps<typeof ListFallback>;

interface MemoryListProps {
  list: FallbackProps['list'] & { memories: Memory[] };
  empty: FallbackProps['empty'];
  order: 'asc' | 'desc';
  formatHeading(date: CalendarDate): string;
}

/** A screen's list of memories, grouped by date. */
export function MemoryList({ list, empty, order, formatHeading }: MemoryListProps) {
  const rows = useMemo(() => createMemoryListRows(list.memories, order), [list.memories, order]);
  if (rows.length === 0 || list.status === 'error') {
    return (
      <ScrollContent>
        <ListFallback list={list} empty={empty} skeletonHeights={[90, 90, 90]} />
      </ScrollContent>
    );
  }
  return (
    <FlashList
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={({ item }) =>
        item.kind === 'heading' ? (
          <AppText role="heading" variant="label" className="pb-3 pt-2.5">
            {formatHeading(item.date)}
          </AppText>
        ) : (
          <View className="pb-2.5">
            <MemoryCard memory={item.memory} />
          </View>
        )
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={SCREEN_CONTENT_STYLE}
    />
  );
}
