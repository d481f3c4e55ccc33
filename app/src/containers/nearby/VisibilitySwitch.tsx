import { NEARBY } from '@ambocard/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/molecules/SwitchRow.tsx';
import { formatTimeLeft } from '../../formatting/dates.ts';
import { useClockValue } from '../../runtime/useClockValue.ts';

interface VisibilitySwitchProps {
    /** Epoch milliseconds on the server's clock, or null while the member is not visible. */
    visibleUntil: number | null;
    canStart: boolean;
    /** Disables the switch, because the queued end would also end a new period. */
    isEndPending: boolean;
    onChange: (isVisible: boolean) => Promise<void>;
}

export function VisibilitySwitch({
    visibleUntil,
    canStart,
    isEndPending,
    onChange,
}: VisibilitySwitchProps): ReactElement {
    const { t } = useTranslation('nearby');
    const isVisible = visibleUntil !== null;
    const subtitle = useClockValue(() =>
        isVisible
            ? formatTimeLeft(new Date(visibleUntil))
            : t(isEndPending ? 'visibility.endPending' : 'visibility.hint')
    );

    return (
        <SwitchRow
            icon={isVisible ? 'eye' : 'eyeOff'}
            title={t('visibility.title', { minutes: NEARBY.visibilityMinutes })}
            subtitle={subtitle}
            value={isVisible}
            disabled={isEndPending || (!isVisible && !canStart)}
            onValueChange={onChange}
        />
    );
}
