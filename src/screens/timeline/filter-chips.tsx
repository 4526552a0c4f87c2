import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/composites/chip';
import { SCREEN_MARGIN, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { LABEL_MARKERS, TYPE_NAMES } from '@/lib/records/display-names';
import { RECORD_TYPES, type LabelKind } from '@/lib/records/types';
import type { TimelineFilter } from '@/lib/timeline/timeline-filter';

import { LabelSheet } from './label-sheet';

const LABEL_CHIPS = [
  { kind: 'tag', title: 'Tags', icon: 'pricetag-outline' },
  { kind: 'person', title: 'People', icon: 'at' },
] as const;

interface FilterChipsProps {
  filter: TimelineFilter;
  onChange(change: Partial<TimelineFilter>): void;
}

export function FilterChips({ filter, onChange }: FilterChipsProps): ReactElement {
  const { typeColors } = useTheme();
  const [openSheet, setOpenSheet] = useState<LabelKind | null>(null);
  const isUnfiltered = filter.type === null && filter.tag === null && filter.person === null;
  const scroller = useRef<ScrollView>(null);
  useEffect(() => scroller.current?.scrollTo({ x: 0 }), [filter.type, filter.tag, filter.person]);

  return (
    <>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.chips}
      >
        <Chip
          label="All"
          role="checkbox"
          aria-checked={isUnfiltered}
          isSelected={isUnfiltered}
          onPress={() => onChange({ type: null, tag: null, person: null })}
        />
        {filter.type !== null && (
          <ActiveChip label={TYPE_NAMES[filter.type]} onPress={() => onChange({ type: null })} />
        )}
        {LABEL_CHIPS.map(({ kind, title, icon }) => {
          const name = filter[kind];
          return name === null ? (
            <Chip key={kind} label={title} icon={icon} onPress={() => setOpenSheet(kind)} />
          ) : (
            <ActiveChip
              key={kind}
              label={LABEL_MARKERS[kind] + name}
              onPress={() => onChange({ [kind]: null })}
            />
          );
        })}
        {RECORD_TYPES.filter((type) => type !== filter.type).map((type) => (
          <Chip
            key={type}
            label={TYPE_NAMES[type]}
            role="checkbox"
            aria-checked={false}
            dotColor={typeColors[type].fill}
            onPress={() => onChange({ type })}
          />
        ))}
      </ScrollView>
      {LABEL_CHIPS.map(({ kind, title }) => (
        <LabelSheet
          key={kind}
          kind={kind}
          title={title}
          isVisible={openSheet === kind}
          onClose={() => setOpenSheet(null)}
          onSelect={(name) => {
            onChange({ [kind]: name });
            setOpenSheet(null);
          }}
        />
      ))}
    </>
  );
}

/** A filter that is set. These come first, so that one set from another screen is in view. */
function ActiveChip(chipProps: { label: string; onPress(): void }): ReactElement {
  return <Chip {...chipProps} role="checkbox" aria-checked isSelected trailingIcon="close" />;
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.xs + 2, paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.sm + 2 },
});
