import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type IllustrationName, OutcomeIllustration } from '../../assets/OutcomeIllustration.tsx';
import { spacing } from '../../theme/tokens.ts';
import { AppText } from '../atoms/AppText.tsx';
import { Column } from '../atoms/Column.tsx';

interface OutcomeViewProps extends PropsWithChildren {
    illustration: IllustrationName;
    title: string;
    message?: string;
    /** For an outcome that shares the screen with other content. */
    compact?: boolean;
}

/** An empty, denied, offline or success state. The children are its buttons. */
export function OutcomeView({ illustration, title, message, compact, children }: OutcomeViewProps): ReactElement {
    return (
        <View style={[styles.outcome, !compact && styles.centered]}>
            <Column gap="sm" align="center">
                <OutcomeIllustration name={illustration} size={compact ? 104 : 160} />
                <AppText role="heading" variant={compact ? 'heading' : 'title'} align="center">
                    {title}
                </AppText>
                {message ? (
                    <AppText variant={compact ? 'bodySmall' : 'body'} color="onSurfaceVariant" align="center">
                        {message}
                    </AppText>
                ) : null}
            </Column>
            {children ? <Column gap="md">{children}</Column> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    outcome: { gap: spacing.lg, paddingVertical: spacing.sm },
    centered: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
});
