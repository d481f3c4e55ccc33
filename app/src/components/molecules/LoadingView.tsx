import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens.ts';
import { Spinner } from '../atoms/Spinner.tsx';

export function LoadingView(): ReactElement {
    return (
        <View style={styles.view}>
            <Spinner />
        </View>
    );
}

const styles = StyleSheet.create({
    view: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
});
