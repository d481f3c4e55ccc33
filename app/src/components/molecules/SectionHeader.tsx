import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens.ts';
import { AppText } from '../atoms/AppText.tsx';
import { InlineAction, type InlineActionProps } from '../atoms/InlineAction.tsx';

export function SectionHeader({ title, action }: { title: string; action?: InlineActionProps }): ReactElement {
    return (
        <View style={[styles.header, action && styles.withAction]}>
            <AppText role="heading" variant="heading">
                {title}
            </AppText>
            {action && <InlineAction {...action} />}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: spacing.xl,
        marginTop: spacing.xs,
    },
    // The action's touch target extends into the gaps around the header.
    withAction: { marginTop: -spacing.sm, marginBottom: -spacing.md },
});
