import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/composites/button';
import { Chip } from '@/components/composites/chip';
import { Sheet, type SheetProps } from '@/components/containers/sheet';
import { FieldError } from '@/components/primitives/field-error';
import { ThemedText } from '@/components/primitives/themed-text';
import { spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLiveQuery } from '@/hooks/use-live-query';
import { formatNumber } from '@/lib/format-quantity';
import { LABEL_MARKERS } from '@/lib/records/display-names';
import type { LabelKind } from '@/lib/records/types';
import { useListLabelCountsQuery } from '@/store/record-queries';

const MAX_CHIP_COUNT = 40;

const EMPTY_HINTS: Record<LabelKind, string> = {
  tag: 'Write a word like #travel in any record, and it shows up here.',
  person: 'Write a name after @ in any record, and it shows up here.',
};

interface LabelSheetProps extends Pick<SheetProps, 'title' | 'isVisible' | 'onClose'> {
  kind: LabelKind;
  onSelect(name: string): void;
}

/** Offers the most used tags or people as a filter. */
export function LabelSheet({ kind, onSelect, ...sheetProps }: LabelSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <LabelChoices kind={kind} onSelect={onSelect} onClose={sheetProps.onClose} />
    </Sheet>
  );
}

function LabelChoices({
  kind,
  onSelect,
  onClose,
}: Pick<LabelSheetProps, 'kind' | 'onSelect' | 'onClose'>): ReactElement | null {
  const navigation = useAppNavigation();
  const { data: labels, isError } = useLiveQuery(
    useListLabelCountsQuery({ kind, limit: MAX_CHIP_COUNT }),
  );
  if (isError) return <FieldError message="Couldn’t load the list. Close it and try again." />;
  if (!labels) return null;
  if (labels.length === 0)
    return <ThemedText color="textSecondary">{EMPTY_HINTS[kind]}</ThemedText>;

  function showAll(): void {
    onClose();
    navigation.navigate('TagsAndPeople');
  }

  return (
    <>
      <View style={styles.chips}>
        {labels.map(({ name, recordCount }) => (
          <Chip
            key={name}
            label={LABEL_MARKERS[kind] + name}
            detail={formatNumber(recordCount)}
            color="link"
            background="controlBackground"
            onPress={() => onSelect(name)}
          />
        ))}
      </View>
      {labels.length === MAX_CHIP_COUNT && (
        <Button label="Show all" variant="secondary" onPress={showAll} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingVertical: spacing.xs },
});
