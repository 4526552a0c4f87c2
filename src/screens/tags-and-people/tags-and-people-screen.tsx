import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SearchField } from '@/components/composites/search-field';
import { LoadErrorView, LoadingView, StatusView } from '@/components/composites/status-view';
import { Screen } from '@/components/containers/screen';
import { SectionLabel } from '@/components/primitives/section-label';
import { VirtualList } from '@/components/primitives/virtual-list';
import { SCREEN_MARGIN, spacing } from '@/constants/theme';
import { useLiveQuery } from '@/hooks/use-live-query';
import { formatNumber } from '@/lib/format-quantity';
import { normalizeLabelName } from '@/lib/markdown/labels';
import { LABEL_MARKERS } from '@/lib/records/display-names';
import type { LabelCount } from '@/lib/records/label-counts';
import { useListLabelCountsQuery } from '@/store/record-queries';

import { LabelRow, type LabelRowProps } from './label-row';

type Row = { key: string; heading: string } | ({ key: string } & LabelRowProps);

function toSectionRows(title: string, labels: LabelCount[], query: string): Row[] {
  const searchText = normalizeLabelName(query.trim());
  const matches = labels.filter(({ kind, name }) =>
    (LABEL_MARKERS[kind] + name).includes(searchText),
  );
  if (matches.length === 0) return [];
  return [
    { key: title, heading: `${title} · ${formatNumber(matches.length)}` },
    ...matches.map((label, index) => ({
      key: LABEL_MARKERS[label.kind] + label.name,
      label,
      maxRecordCount: labels[0]?.recordCount ?? 1,
      isFirst: index === 0,
      isLast: index === matches.length - 1,
    })),
  ];
}

function renderRow({ item: { key, ...row } }: { item: Row }): ReactElement {
  return 'heading' in row ? <SectionLabel text={row.heading} /> : <LabelRow {...row} />;
}

function LabelList({ tags, people }: Record<'tags' | 'people', LabelCount[]>): ReactElement {
  const [query, setQuery] = useState('');
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const rows = [...toSectionRows('Tags', tags, query), ...toSectionRows('People', people, query)];
  return (
    <>
      <View style={styles.search}>
        <SearchField value={query} onChangeText={setQuery} />
      </View>
      {rows.length === 0 ? (
        <StatusView
          icon="search"
          title="No matching tags or people"
          action={{ label: 'Clear search', onPress: () => setQuery('') }}
        />
      ) : (
        <VirtualList
          data={rows}
          renderItem={renderRow}
          getItemType={(row) => ('heading' in row ? 'heading' : 'label')}
          contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
        />
      )}
    </>
  );
}

function TagsAndPeopleContent(): ReactElement {
  const tags = useLiveQuery(useListLabelCountsQuery({ kind: 'tag' }));
  const people = useLiveQuery(useListLabelCountsQuery({ kind: 'person' }));

  if (tags.isError || people.isError) {
    const retry = (): void => [tags, people].forEach((query) => query.refetch());
    return <LoadErrorView subject="tags and people" onRetry={retry} />;
  }
  if (!tags.data || !people.data) return <LoadingView />;
  if (tags.data.length + people.data.length === 0) {
    return (
      <StatusView
        icon="pricetags-outline"
        title="No tags or people yet"
        message="Write a #tag or an @name in any record, and it is collected here."
        note="No filing needed."
      />
    );
  }
  return <LabelList tags={tags.data} people={people.data} />;
}

export function TagsAndPeopleScreen(): ReactElement {
  return (
    <Screen kind="back" title="Tags & People">
      <TagsAndPeopleContent />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.xs },
});
