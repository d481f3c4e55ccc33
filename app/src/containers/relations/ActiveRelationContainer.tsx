import { getOfferedExpiries, hasCounterpartOfferedMoreTime } from '@ambocard/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button.tsx';
import { Banner } from '../../components/molecules/Banner.tsx';
import { useConfirm } from '../../components/molecules/DialogProvider.tsx';
import { ScreenFrame } from '../../components/molecules/ScreenFrame.tsx';
import { SettingsRow } from '../../components/molecules/SettingsRow.tsx';
import { formatCardName, formatPurpose } from '../../formatting/cards.ts';
import { joinWithDots } from '../../formatting/lists.ts';
import { formatExpiry, formatShortName } from '../../formatting/relations.ts';
import { useEnqueueWrite } from '../../runtime/useEnqueueWrite.ts';
import { useRuntime } from '../../runtime/useRuntime.ts';
import { useProfile } from '../../store/hooks.ts';
import type { RelationView } from '../../sync/views.ts';
import { RelationContactSyncRow } from '../contacts/RelationContactSyncRow.tsx';
import { CounterpartHeader } from './CounterpartHeader.tsx';
import { NoteRow } from './NoteRow.tsx';
import { RejectionBanners } from './RejectionBanners.tsx';
import { SharedFields } from './SharedFields.tsx';

interface ActiveRelationContainerProps {
    relation: RelationView;
    onRate: () => void;
    onEditNote: () => void;
    onChangeCard: () => void;
    onOpenContactLinks: () => void;
}

export function ActiveRelationContainer({
    relation,
    onRate,
    onEditNote,
    onChangeCard,
    onOpenContactLinks,
}: ActiveRelationContainerProps): ReactElement {
    const { t } = useTranslation('relations');
    const { refresh } = useRuntime();
    const confirm = useConfirm();
    const enqueueWrite = useEnqueueWrite();
    const card = useProfile().cards.find(({ id }) => id === relation.ownCardId);
    const name = formatShortName(relation.counterpart);

    async function stopSharing(): Promise<void> {
        const isConfirmed = await confirm({
            title: t('stop.title', { name }),
            message: t('stop.message', { name }),
            confirmLabel: t('stop.action'),
            destructive: true,
        });

        if (isConfirmed) {
            await enqueueWrite('endRelation', { params: { id: relation.id } });
        }
    }

    return (
        <ScreenFrame
            onRefresh={refresh}
            footer={<Button variant="destructive" label={t('stop.action')} onPress={stopSharing} />}
        >
            <RejectionBanners relationId={relation.id} />
            <CounterpartHeader
                {...relation}
                subtitle={joinWithDots([formatPurpose(relation.purpose), formatExpiry(relation.expiresAt)])}
            />
            {hasCounterpartOfferedMoreTime(relation) && (
                <Banner
                    tone="primary"
                    icon="clock"
                    title={t('moreTime.title', { name })}
                    message={t('moreTime.message', { expiry: formatExpiry(getOfferedExpiries(relation).counterpart) })}
                    action={{ label: t('moreTime.action'), onPress: onChangeCard }}
                />
            )}
            <SharedFields fields={relation.fields} onRate={onRate} />
            <RelationContactSyncRow relation={relation} onOpenContactLinks={onOpenContactLinks} />
            <SettingsRow
                icon="cards"
                title={t('changeCard.title')}
                subtitle={card && t('detail.ownCard', { name, cardName: formatCardName(card) })}
                onPress={onChangeCard}
            />
            <NoteRow note={relation.note} onPress={onEditNote} />
        </ScreenFrame>
    );
}
