import { NEARBY, type NearbyMember } from '@ambocard/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button.tsx';
import { ButtonRow } from '../../components/molecules/ButtonRow.tsx';
import { ListFrame } from '../../components/molecules/ListFrame.tsx';
import { MemberRow } from '../../components/molecules/MemberRow.tsx';
import { SectionHeader } from '../../components/molecules/SectionHeader.tsx';
import { formatAgeBand, formatFirstName } from '../../formatting/members.ts';
import { useRuntime } from '../../runtime/useRuntime.ts';
import { useIsForeground } from '../../services/appState/useIsForeground.ts';
import { useServices } from '../../services/servicesContext.ts';
import { usePermission } from '../../services/usePermission.ts';
import { useIsOnline } from '../../store/hooks.ts';
import { MemberListStatus } from './MemberListStatus.tsx';
import { OwnCodeCard } from './OwnCodeCard.tsx';
import { getUnavailableReason, UnavailableBanner } from './UnavailableBanner.tsx';
import { useNearbyMembers } from './useNearbyMembers.ts';
import { useVisibility } from './useVisibility.ts';
import { VisibilitySwitch } from './VisibilitySwitch.tsx';

interface NearbyContainerProps {
    isFocused: boolean;
    onOpenScanner: () => void;
    onOpenInvites: () => void;
    onSelectMember: (member: NearbyMember) => void;
}

export function NearbyContainer({
    isFocused,
    onOpenScanner,
    onOpenInvites,
    onSelectMember,
}: NearbyContainerProps): ReactElement {
    const { t } = useTranslation('nearby');
    const { refresh } = useRuntime();
    const { permission, requestPermission } = usePermission(useServices().location);
    const { visibleUntil, positionStatus, isEndPending, startVisibility, endVisibility } = useVisibility();
    const isActive = useIsForeground() && isFocused;
    const unavailableReason = getUnavailableReason(useIsOnline(), permission);
    const isAvailable = unavailableReason === null;
    const canList = isAvailable && positionStatus === 'stored';
    const query = useNearbyMembers(canList && isActive);

    async function changeVisibility(isVisible: boolean): Promise<void> {
        if (!isVisible) {
            await endVisibility();
        } else if ((await requestPermission()) === 'granted') {
            await startVisibility();
        }
    }

    const header = (
        <>
            <OwnCodeCard isActive={isActive} />
            <ButtonRow>
                <Button icon="scan" label={t('scan')} onPress={onOpenScanner} />
                <Button icon="link" variant="outlined" label={t('inviteByLink')} onPress={onOpenInvites} />
            </ButtonRow>
            <VisibilitySwitch
                visibleUntil={visibleUntil}
                canStart={isAvailable}
                isEndPending={isEndPending}
                onChange={changeVisibility}
            />
            {isAvailable ? (
                <SectionHeader title={t('list.title', { meters: NEARBY.radiusMeters })} />
            ) : (
                <UnavailableBanner reason={unavailableReason} onRequestPermission={requestPermission} />
            )}
        </>
    );

    return (
        <ListFrame
            header={header}
            data={canList && query.error === null ? query.data?.members : []}
            keyExtractor={(member) => member.nearbyHandle}
            renderItem={({ item: member }) => (
                <MemberRow
                    name={formatFirstName(member)}
                    subtitle={formatAgeBand(member.ageBand)}
                    ratingSummary={member.ratingSummary}
                    onPress={() => onSelectMember(member)}
                />
            )}
            empty={
                isAvailable && (
                    <MemberListStatus visibleUntil={visibleUntil} positionStatus={positionStatus} query={query} />
                )
            }
            onRefresh={() => Promise.all([refresh(), canList && query.reload()])}
        />
    );
}
