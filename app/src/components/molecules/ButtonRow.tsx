import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../atoms/Row.tsx';

/** Puts two buttons side by side, or one under the other when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
    return (
        <Row gap="md" wrap>
            {Children.map(children, (child) => (child ? <View style={styles.cell}>{child}</View> : null))}
        </Row>
    );
}

const styles = StyleSheet.create({
    cell: { flexGrow: 1, minWidth: '47%', maxWidth: '100%' },
});
