import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

interface ListCellProps extends ViewProps {
  ref?: Ref<View>;
}

/**
 * A layout event is asynchronous, and FlashList throws if one reaches the handler of a row index
 * that no longer exists because the list shrank. This cell calls only its current handler.
 */
function ListCell({ onLayout, ref, style, children }: ListCellProps): ReactElement {
  const currentOnLayout = useRef(onLayout);
  useLayoutEffect(() => {
    currentOnLayout.current = onLayout;
    return () => {
      currentOnLayout.current = undefined;
    };
  }, [onLayout]);

  return (
    <View ref={ref} style={style} onLayout={(event) => currentOnLayout.current?.(event)}>
      {children}
    </View>
  );
}

interface VirtualListProps<Row> extends FlashListProps<Row> {
  ref?: Ref<FlashListRef<Row>>;
}

/** Mounts only the rows near the viewport. */
export function VirtualList<Row extends { key: string }>(
  listProps: VirtualListProps<Row>,
): ReactElement {
  return (
    <FlashList
      keyExtractor={(row) => row.key}
      CellRendererComponent={ListCell}
      // Holding the first visible row in position would push a new first row out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}
