import { MAX_REUSABLE_INVITE_LIFETIME_DAYS } from '@ambocard/core';
import { addDays } from 'date-fns/addDays';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText.tsx';
import { Button } from '../../components/atoms/Button.tsx';
import { Column } from '../../components/atoms/Column.tsx';
import { SelectField } from '../../components/atoms/SelectField.tsx';
import { formatDateTime } from '../../formatting/dates.ts';
import { getServerDate } from '../../runtime/serverClock.ts';
import { useServices } from '../../services/servicesContext.ts';
import { useColors } from '../../theme/useColors.ts';
import { calculateReusableExpiry, getLatestReusableExpiry } from './reusableExpiry.ts';

export function ReusableInviteForm({ onSubmit }: { onSubmit: (expiresAt: Date) => Promise<void> }): ReactElement {
    const { t } = useTranslation('invites');
    const { Calendar } = useServices().datePicker;
    const colors = useColors();
    const [now] = useState(getServerDate);
    const [lastDay, setLastDay] = useState(() => addDays(now, 1));
    const [isCalendarOpen, setIsCalendarOpen] = useState(false);
    const expiresAt = calculateReusableExpiry(lastDay, now);

    function selectLastDay(date: Date): void {
        setLastDay(date);
        setIsCalendarOpen(false);
    }

    return (
        <Column gap="md">
            <AppText variant="bodySmall" color="onSurfaceVariant">
                {t('reusable.intro', { days: MAX_REUSABLE_INVITE_LIFETIME_DAYS })}
            </AppText>
            <SelectField
                label={t('reusable.expiry')}
                value={formatDateTime(expiresAt)}
                onPress={() => setIsCalendarOpen(!isCalendarOpen)}
            />
            {isCalendarOpen && (
                <Calendar
                    value={lastDay}
                    minimumDate={now}
                    maximumDate={getLatestReusableExpiry(now)}
                    accentColor={colors.primary}
                    accessibilityLabel={t('reusable.expiry')}
                    onSelect={selectLastDay}
                    onDismiss={() => setIsCalendarOpen(false)}
                />
            )}
            <Button label={t('reusable.create')} onPress={() => onSubmit(expiresAt)} />
        </Column>
    );
}
