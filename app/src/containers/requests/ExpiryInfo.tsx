import { calculateExpiry, type Card } from '@ambocard/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InfoBox } from '../../components/molecules/InfoBox.tsx';
import { formatDate } from '../../formatting/dates.ts';
import { getServerDate } from '../../runtime/serverClock.ts';

/** Says when sharing would end if it started now with `cards`. */
export function ExpiryInfo({ cards }: { cards: Pick<Card, 'durationDays'>[] }): ReactElement {
    const { t } = useTranslation('requests');
    const expiry = calculateExpiry(getServerDate(), cards);

    return (
        <InfoBox icon="clock">
            {expiry ? t('expiry.temporary', { date: formatDate(expiry) }) : t('expiry.permanent')}
        </InfoBox>
    );
}
