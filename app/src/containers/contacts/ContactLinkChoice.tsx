import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText.tsx';
import { Avatar } from '../../components/atoms/Avatar.tsx';
import { Row } from '../../components/atoms/Row.tsx';
import { VerifiedBadge } from '../../components/atoms/VerifiedBadge.tsx';
import { RadioRow } from '../../components/molecules/RadioRow.tsx';
import { RowGroup } from '../../components/molecules/RowGroup.tsx';
import type { ContactMatch } from '../../sync/contacts/contactMatches.ts';
import { spacing } from '../../theme/tokens.ts';

export interface LinkPrompt {
    contactKey: string;
    /** The counterpart's verified name. */
    name: string;
    matches: ContactMatch[];
}

interface ContactLinkChoiceProps {
    prompt: LinkPrompt;
    /** Null chooses a new contact. Undefined means that nothing is chosen yet. */
    contactId: string | null | undefined;
    onChoose: (contactId: string | null) => void;
}

export function ContactLinkChoice({ prompt, contactId, onChoose }: ContactLinkChoiceProps): ReactElement {
    const { t } = useTranslation('contacts');

    return (
        <View role="radiogroup" aria-label={prompt.name}>
            <RowGroup>
                <View style={styles.header}>
                    <Row>
                        <Avatar name={prompt.name} size={32} />
                        <AppText role="heading" variant="subtitle">
                            {prompt.name}
                        </AppText>
                        <VerifiedBadge />
                    </Row>
                </View>
                {prompt.matches.map((match) => (
                    <RadioRow
                        key={match.contactId}
                        icon="link"
                        title={t('links.linkTo', { name: match.contactName || match.value })}
                        subtitle={t('links.commonValue', { value: match.value })}
                        checked={contactId === match.contactId}
                        onPress={() => onChoose(match.contactId)}
                    />
                ))}
                <RadioRow
                    icon="userAdd"
                    title={t('links.create')}
                    checked={contactId === null}
                    onPress={() => onChoose(null)}
                />
            </RowGroup>
        </View>
    );
}

const styles = StyleSheet.create({
    header: { padding: spacing.md },
});
