import type { Member } from '@ambocard/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatBirthDate } from '../../formatting/dates.ts';
import { joinWithDots } from '../../formatting/lists.ts';
import { formatCountry } from '../../formatting/members.ts';
import { radii, spacing } from '../../theme/tokens.ts';
import { useColors } from '../../theme/useColors.ts';
import { AppText } from '../atoms/AppText.tsx';
import { Column } from '../atoms/Column.tsx';
import { Icon } from '../atoms/Icon.tsx';
import { Row } from '../atoms/Row.tsx';

export function IdentityCard({ member }: { member: Member }): ReactElement {
    const { t } = useTranslation(['profile', 'common']);
    const colors = useColors();

    return (
        <View style={[styles.card, { backgroundColor: colors.primary }]}>
            <Row>
                <Icon name="verified" color="onPrimary" size={18} />
                <Column grow>
                    <AppText variant="bodySmall" color="onPrimary">
                        {t('common:verifiedWithEid')}
                    </AppText>
                </Column>
                <View accessible role="img" aria-label={t('identityLocked')}>
                    <Icon name="lock" color="onPrimary" size={20} />
                </View>
            </Row>
            <Column gap="xs">
                <AppText variant="headline" color="onPrimary">
                    {member.legalName}
                </AppText>
                <AppText variant="bodySmall" color="onPrimary">
                    {joinWithDots([formatBirthDate(member.birthDate), formatCountry(member.country)])}
                </AppText>
            </Column>
        </View>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.xl, padding: spacing.lg, borderRadius: radii.card },
});
