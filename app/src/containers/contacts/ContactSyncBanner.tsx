import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText.tsx';
import { Icon } from '../../components/atoms/Icon.tsx';
import { InlineAction } from '../../components/atoms/InlineAction.tsx';
import { Row } from '../../components/atoms/Row.tsx';
import { OutlinedCard } from '../../components/molecules/OutlinedCard.tsx';
import { spacing } from '../../theme/tokens.ts';
import { ContactMatchesBanner } from './ContactMatchesBanner.tsx';
import { ContactSyncFailureBanner } from './ContactSyncFailureBanner.tsx';
import { useContactSyncActions } from './useContactSyncActions.ts';
import { useContactSyncState, useRelationsWithSyncStatus } from './useContactSyncState.ts';

export function ContactSyncBanner({ onOpenContactLinks }: { onOpenContactLinks: () => void }): ReactElement {
    const { hasFailed } = useContactSyncState();
    const relationsWithoutPermission = useRelationsWithSyncStatus('undetermined');
    const matchedRelations = useRelationsWithSyncStatus('matched');

    return (
        <>
            {relationsWithoutPermission.length > 0 && <PermissionPrompt />}
            {hasFailed && <ContactSyncFailureBanner />}
            <ContactMatchesBanner relationCount={matchedRelations.length} onOpenContactLinks={onOpenContactLinks} />
        </>
    );
}

function PermissionPrompt(): ReactElement {
    const { t } = useTranslation('contacts');
    const { requestAccess, setGloballyEnabled } = useContactSyncActions();

    return (
        <OutlinedCard>
            <Row>
                <Icon name="contacts" color="primary" size={20} />
                <AppText variant="label">{t('access.undetermined.title')}</AppText>
            </Row>
            <AppText variant="bodySmall" color="onSurfaceVariant">
                {t('access.undetermined.message')}
            </AppText>
            <View style={styles.actions}>
                <InlineAction label={t('syncToContacts')} onPress={requestAccess} />
                <InlineAction
                    label={t('access.decline')}
                    color="onSurfaceVariant"
                    onPress={() => setGloballyEnabled(false)}
                />
            </View>
        </OutlinedCard>
    );
}

const styles = StyleSheet.create({
    // The touch targets extend into the card's padding.
    actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl, marginVertical: -spacing.sm },
});
