import { Children, createContext, Fragment, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { radii, spacing } from '../../theme/tokens.ts';
import { useColors } from '../../theme/useColors.ts';

/** True inside a RowGroup, where a row needs its own horizontal padding. */
export const RowGroupContext = createContext(false);

export function RowGroup({ children }: PropsWithChildren): ReactElement {
    const colors = useColors();
    const rows = Children.toArray(children).filter(isValidElement);

    return (
        <RowGroupContext value>
            <View style={[styles.group, { borderColor: colors.outlineVariant }]}>
                {rows.map((row, index) => (
                    <Fragment key={row.key}>
                        {index > 0 && <Divider style={styles.divider} />}
                        {row}
                    </Fragment>
                ))}
            </View>
        </RowGroupContext>
    );
}

const styles = StyleSheet.create({
    group: { borderWidth: 1, borderRadius: radii.card, overflow: 'hidden' },
    divider: { marginHorizontal: spacing.lg },
});
