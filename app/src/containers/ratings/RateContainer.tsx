import { RATING_DELAY_HOURS } from '@ambocard/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button.tsx';
import { OutcomeView } from '../../components/molecules/OutcomeView.tsx';
import { ScreenFrame } from '../../components/molecules/ScreenFrame.tsx';
import { formatDateTime } from '../../formatting/dates.ts';
import { useRelation } from '../../store/hooks.ts';
import type { EditorCallbacks } from '../forms/editorCallbacks.ts';
import { RatingForm } from './RatingForm.tsx';
import { useRatingAvailability } from './useRatingAvailability.ts';

export function RateContainer({ relationId, ...callbacks }: EditorCallbacks & { relationId: string }): ReactElement {
    const { t } = useTranslation(['ratings', 'common']);
    const relation = useRelation(relationId);
    const availability = useRatingAvailability(relation);

    if (relation && availability.status === 'open') {
        return <RatingForm relation={relation} {...callbacks} />;
    }

    return (
        <ScreenFrame footer={<Button label={t('common:actions.ok')} onPress={callbacks.onDone} />}>
            {availability.status === 'waiting' ? (
                <OutcomeView
                    illustration="denied"
                    title={t('waiting.title', { time: formatDateTime(availability.opensAt) })}
                    message={t('waiting.message', { hours: RATING_DELAY_HOURS })}
                />
            ) : (
                <OutcomeView
                    illustration="unavailable"
                    title={t('unavailable.title')}
                    message={t('unavailable.message', { hours: RATING_DELAY_HOURS })}
                />
            )}
        </ScreenFrame>
    );
}
