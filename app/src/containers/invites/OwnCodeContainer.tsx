import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button.tsx';
import { ButtonRow } from '../../components/molecules/ButtonRow.tsx';
import { InfoBox } from '../../components/molecules/InfoBox.tsx';
import { ListFrame } from '../../components/molecules/ListFrame.tsx';
import { listWaitingRequests } from '../../selectors/relationGroups.ts';
import { useIsForeground } from '../../services/appState/useIsForeground.ts';
import { useInvites, useIsOnline, useProfile, useRelations } from '../../store/hooks.ts';
import { OwnCodeCard } from '../nearby/OwnCodeCard.tsx';
import { RelationRow } from '../relations/RelationRow.tsx';
import { useRevokeInvite } from './useRevokeInvite.ts';

interface OwnCodeContainerProps {
    isFocused: boolean;
    onOpenScanner: () => void;
    onOpenRelation: (relationId: string) => void;
}

/** The member's QR code, above the requests that await their answer, so that the result of a scan shows here. */
export function OwnCodeContainer({ isFocused, onOpenScanner, onOpenRelation }: OwnCodeContainerProps): ReactElement {
    const { t } = useTranslation('invites');
    const isActive = useIsForeground() && isFocused;
    const isOnline = useIsOnline();
    const revokeInvite = useRevokeInvite('replace');
    const invite = useInvites().find(({ kind, isRevocationPending }) => kind === 'qr' && !isRevocationPending);
    const requests = listWaitingRequests(useRelations(), useProfile().criteria);

    return (
        <ListFrame
            header={<OwnCodeCard isActive={isActive} />}
            data={requests}
            keyExtractor={(request) => request.id}
            renderItem={({ item }) => <RelationRow relation={item} onOpen={onOpenRelation} />}
            empty={<InfoBox>{t('ownCode.hint')}</InfoBox>}
            footer={
                <ButtonRow>
                    <Button icon="scan" label={t('scanner.title')} onPress={onOpenScanner} />
                    <Button
                        variant="outlined"
                        label={t('ownCode.replace')}
                        disabled={!isOnline || !invite}
                        onPress={() => invite && revokeInvite(invite.code)}
                    />
                </ButtonRow>
            }
        />
    );
}
