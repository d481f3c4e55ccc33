import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText.tsx';
import { Column } from '../../components/atoms/Column.tsx';
import { IconCircle } from '../../components/atoms/IconCircle.tsx';
import { InlineAction } from '../../components/atoms/InlineAction.tsx';
import { Row } from '../../components/atoms/Row.tsx';
import { OutlinedCard } from '../../components/molecules/OutlinedCard.tsx';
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
            <Row gap="md" align="flex-start">
                <IconCircle icon="contacts" tone="primary" />
                <Column grow>
                    <AppText variant="subtitle">{t('access.undetermined.title')}</AppText>
                    <AppText variant="bodySmall" color="onSurfaceVariant">
                        {t('access.undetermined.message')}
                    </AppText>
                    <Row justify="space-between" wrap>
                        <InlineAction label={t('syncToContacts')} onPress={requestAccess} />
                        <InlineAction
                            label={t('access.decline')}
                            color="onSurfaceVariant"
                            onPress={() => setGloballyEnabled(false)}
                        />
                    </Row>
                </Column>
            </Row>
        </OutlinedCard>
    );
}
