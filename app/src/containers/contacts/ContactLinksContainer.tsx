import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText.tsx';
import { Button } from '../../components/atoms/Button.tsx';
import { InfoBox } from '../../components/molecules/InfoBox.tsx';
import { ListFrame } from '../../components/molecules/ListFrame.tsx';
import { OutcomeView } from '../../components/molecules/OutcomeView.tsx';
import { ScreenFrame } from '../../components/molecules/ScreenFrame.tsx';
import { SectionHeader } from '../../components/molecules/SectionHeader.tsx';
import { formatMemberName } from '../../formatting/members.ts';
import { useRuntime } from '../../runtime/useRuntime.ts';
import type { LinkChoices } from '../../sync/contacts/reconciliation.ts';
import { ContactLinkChoice, type LinkPrompt } from './ContactLinkChoice.tsx';
import { ContactSyncFailureBanner } from './ContactSyncFailureBanner.tsx';
import { useContactSyncState, useRelationsWithSyncStatus } from './useContactSyncState.ts';

export function ContactLinksContainer({ onDone }: { onDone: () => void }): ReactElement {
    const { t } = useTranslation(['contacts', 'common']);
    const { contactSync } = useRuntime();
    const { hasFailed } = useContactSyncState();
    const prompts = useLinkPrompts();
    const [choices, setChoices] = useState<LinkChoices>(new Map());

    /** Leaves out a person with several matches, and keeps the choices that are already made. */
    function chooseSingleMatches(): void {
        const singleMatches = prompts
            .filter(({ matches }) => matches.length === 1)
            .flatMap(({ contactKey, matches }) => matches.map(({ contactId }) => [contactKey, contactId] as const));

        setChoices(new Map([...singleMatches, ...choices]));
    }

    async function saveChoices(): Promise<void> {
        await contactSync.applyLinkChoices(choices);
        setChoices(new Map());
    }

    if (prompts.length === 0) {
        return (
            <ScreenFrame footer={<Button label={t('common:actions.done')} onPress={onDone} />}>
                <OutcomeView illustration="success" title={t('links.done.title')} message={t('links.done.message')} />
            </ScreenFrame>
        );
    }

    return (
        <ListFrame
            data={prompts}
            keyExtractor={(prompt) => prompt.contactKey}
            header={
                <>
                    <AppText variant="bodySmall" color="onSurfaceVariant">
                        {t('links.introduction')}
                    </AppText>
                    <InfoBox>{t('links.existingValues')}</InfoBox>
                    {hasFailed && <ContactSyncFailureBanner />}
                    {prompts.length > 1 && (
                        <SectionHeader
                            title={t('links.personCount', { personCount: prompts.length })}
                            action={{ label: t('links.linkAll'), onPress: chooseSingleMatches }}
                        />
                    )}
                </>
            }
            renderItem={({ item }) => (
                <ContactLinkChoice
                    prompt={item}
                    contactId={choices.get(item.contactKey)}
                    onChoose={(contactId) => setChoices(new Map(choices).set(item.contactKey, contactId))}
                />
            )}
            footer={<Button label={t('common:actions.save')} disabled={choices.size === 0} onPress={saveChoices} />}
        />
    );
}

function useLinkPrompts(): LinkPrompt[] {
    const { matches } = useContactSyncState();
    const relations = useRelationsWithSyncStatus('matched');

    return useMemo(() => {
        const prompts = relations.flatMap(({ counterpart }) => {
            const { contactKey } = counterpart;

            return contactKey === null
                ? []
                : [{ contactKey, name: formatMemberName(counterpart), matches: matches.get(contactKey) ?? [] }];
        });

        return prompts.sort((left, right) => left.name.localeCompare(right.name));
    }, [relations, matches]);
}
