import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens.ts';
import { useOverflow } from '../useOverflow.ts';
import { useRefreshControl } from '../useRefreshControl.tsx';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame.tsx';

type ListFrameProps<Item> = Pick<FlashListProps<Item>, 'data' | 'renderItem' | 'keyExtractor' | 'getItemType'> &
    Pick<ScreenFrameProps, 'footer' | 'onRefresh'> & {
        header?: ReactNode;
        empty?: ReactNode;
        /** Scrolls with the rows, whereas `footer` is pinned. */
        listFooter?: ReactNode;
    };

function RowSeparator(): ReactElement {
    return <View style={styles.separator} />;
}

/** A ScreenFrame whose body is a virtualized list. */
export function ListFrame<Item>({
    header,
    empty,
    listFooter,
    footer,
    onRefresh,
    ...listProps
}: ListFrameProps<Item>): ReactElement {
    const refreshControl = useRefreshControl(onRefresh);
    const { isOverflowing, measurementProps } = useOverflow();

    return (
        <ScreenFrame scrollable={false} footer={footer} hasFooterDivider={isOverflowing}>
            <FlashList
                {...listProps}
                {...measurementProps}
                contentContainerStyle={styles.content}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                // By default, FlashList keeps a row that is inserted at the top out of view.
                maintainVisibleContentPosition={{ disabled: true }}
                refreshControl={refreshControl}
                ItemSeparatorComponent={RowSeparator}
                ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
                ListEmptyComponent={<>{empty}</>}
                ListFooterComponent={listFooter ? <View style={styles.listFooter}>{listFooter}</View> : null}
            />
        </ScreenFrame>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, padding: spacing.lg },
    header: { gap: spacing.md, paddingBottom: spacing.md },
    separator: { height: spacing.md },
    listFooter: { gap: spacing.md, paddingTop: spacing.md },
});
