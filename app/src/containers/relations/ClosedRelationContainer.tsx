import { canRequestAgain, getRatingAvailability, type MemberPreview, type Relation } from '@ambocard/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button.tsx';
import { Banner } from '../../components/molecules/Banner.tsx';
import { InfoBox } from '../../components/molecules/InfoBox.tsx';
import { ScreenFrame } from '../../components/molecules/ScreenFrame.tsx';
import { SettingsRow } from '../../components/molecules/SettingsRow.tsx';
import { formatClosure, formatShortName } from '../../formatting/relations.ts';
import { getServerDate } from '../../runtime/serverClock.ts';
import type { RelationView } from '../../sync/views.ts';
import { CounterpartHeader } from './CounterpartHeader.tsx';
import { NoteRow } from './NoteRow.tsx';
import { RejectionBanners } from './RejectionBanners.tsx';

/** Returns the counterpart as the recipient of a new request, or null when the relation cannot be renewed. */
function createRenewalPreview(relation: Relation): MemberPreview | null {
    const { firstName, ageBand, ratingSummary, isBlocked } = relation.counterpart;

    if (ageBand === null || isBlocked || !canRequestAgain(relation)) {
        return null;
    }

    return { firstName, ageBand, ratingSummary, requiredCategories: [] };
}

interface ClosedRelationContainerProps {
    relation: RelationView;
    onRate: () => void;
    onEditNote: () => void;
    onRequestAgain: (preview: MemberPreview) => void;
}

export function ClosedRelationContainer({
    relation,
    onRate,
    onEditNote,
    onRequestAgain,
}: ClosedRelationContainerProps): ReactElement {
    const { t } = useTranslation(['relations', 'moderation']);
    const { counterpart, isEndPending, ownRating } = relation;
    const name = formatShortName(counterpart);
    const kind = relation.acceptedAt === null ? 'request' : 'relation';
    const preview = createRenewalPreview(relation);

    return (
        <ScreenFrame
            footer={preview && <Button label={t('closed.requestAgain')} onPress={() => onRequestAgain(preview)} />}
        >
            <RejectionBanners relationId={relation.id} />
            <CounterpartHeader {...relation} subtitle={formatClosure(relation)} />
            {isEndPending ? (
                <Banner
                    tone="warning"
                    title={t(`closed.${kind}.unsent`, { name })}
                    message={t('closed.unsentMessage')}
                />
            ) : (
                <InfoBox icon="eyeOff">{t(`closed.${kind}.summary`)}</InfoBox>
            )}
            {counterpart.isBlocked && <InfoBox icon="block">{t('moderation:block.status')}</InfoBox>}
            {getRatingAvailability(relation, getServerDate()).status === 'open' && (
                <SettingsRow
                    icon="star"
                    title={t('detail.rate')}
                    subtitle={t(ownRating ? 'closed.editRating' : 'closed.addRating')}
                    onPress={onRate}
                />
            )}
            <NoteRow note={relation.note} onPress={onEditNote} />
        </ScreenFrame>
    );
}
