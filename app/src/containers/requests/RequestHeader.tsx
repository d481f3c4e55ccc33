import { ADULT_AGE, calculateAge, getAgeBand, isAcrossAdultAge, type Counterpart } from '@ambocard/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText.tsx';
import { Column } from '../../components/atoms/Column.tsx';
import { PendingSyncTag } from '../../components/atoms/PendingSyncTag.tsx';
import { RatingLabel } from '../../components/atoms/RatingLabel.tsx';
import { Row } from '../../components/atoms/Row.tsx';
import { Tag } from '../../components/atoms/Tag.tsx';
import { AvatarPair } from '../../components/molecules/AvatarPair.tsx';
import { Banner } from '../../components/molecules/Banner.tsx';
import { formatAgeBand } from '../../formatting/members.ts';
import { getServerDate } from '../../runtime/serverClock.ts';
import { useProfile } from '../../store/hooks.ts';

interface RequestHeaderProps {
    title: string;
    /** Undefined when the app is offline and has only a code. */
    counterpart: (Pick<Counterpart, 'firstName' | 'ageBand' | 'ratingSummary'> & Partial<Counterpart>) | undefined;
    isPendingSync?: boolean;
}

export function RequestHeader({ title, counterpart, isPendingSync }: RequestHeaderProps): ReactElement {
    const { t } = useTranslation(['requests', 'common']);
    const { member } = useProfile();
    const ownAge = calculateAge(member.birthDate, getServerDate());
    const counterpartAgeGroup = ownAge < ADULT_AGE ? 'adult' : 'minor';

    return (
        <>
            <Column align="center" gap="sm">
                <AvatarPair
                    leftName={counterpart?.legalName ?? counterpart?.firstName ?? null}
                    rightName={member.legalName}
                />
                <AppText role="heading" variant="title" align="center">
                    {title}
                </AppText>
                <Row gap="xs" justify="center" wrap>
                    {counterpart?.ageBand && (
                        <>
                            <Tag tone="success" label={t('common:verifiedWithEid')} />
                            <AppText variant="bodySmall" color="onSurfaceVariant">
                                {` ${formatAgeBand(counterpart.ageBand)} ·`}
                            </AppText>
                            <RatingLabel ratingSummary={counterpart.ratingSummary} />
                        </>
                    )}
                    {isPendingSync && <PendingSyncTag />}
                </Row>
            </Column>
            {counterpart?.ageBand && isAcrossAdultAge(getAgeBand(ownAge), counterpart.ageBand) && (
                <Banner
                    tone="warning"
                    title={t(`ageWarning.${counterpartAgeGroup}.title`)}
                    message={t(`ageWarning.${counterpartAgeGroup}.message`)}
                />
            )}
        </>
    );
}
