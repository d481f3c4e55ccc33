import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText.tsx';
import { PendingSyncTag } from '../../components/atoms/PendingSyncTag.tsx';
import { IdentityCard } from '../../components/molecules/IdentityCard.tsx';
import { InfoBox } from '../../components/molecules/InfoBox.tsx';
import { ScreenFrame } from '../../components/molecules/ScreenFrame.tsx';
import { SectionHeader } from '../../components/molecules/SectionHeader.tsx';
import { SettingsRow } from '../../components/molecules/SettingsRow.tsx';
import { formatCriteria } from '../../formatting/criteria.ts';
import { formatAverage } from '../../formatting/members.ts';
import { useRuntime } from '../../runtime/useRuntime.ts';
import { useProfile } from '../../store/hooks.ts';
import { SyncStatusBanner } from '../sync/SyncStatusBanner.tsx';
import { OwnFieldList } from './OwnFieldList.tsx';
import type { FieldEditorTarget } from './useFieldForm.ts';

interface ProfileLinksProps {
    onOpenCriteria: () => void;
    onOpenRatings: () => void;
    onShareTrustSummary: () => void;
    onAskForRatings: () => void;
    onCheckTrustCode: () => void;
}

function ProfileLinks(props: ProfileLinksProps): ReactElement {
    const { t } = useTranslation(['profile', 'criteria']);
    const { criteria, ratingSummary } = useProfile();
    const { average, ratingCount } = ratingSummary;

    return (
        <>
            <SettingsRow
                icon="filter"
                title={t('criteria:title')}
                subtitle={formatCriteria(criteria)}
                trailing={criteria.isPendingSync ? <PendingSyncTag /> : undefined}
                onPress={props.onOpenCriteria}
            />
            <SettingsRow
                icon="star"
                title={t('links.ratings')}
                subtitle={
                    average === null
                        ? t('links.noRatings')
                        : t('links.ratingSummary', { average: formatAverage(average), count: ratingCount })
                }
                onPress={props.onOpenRatings}
            />
            <SettingsRow icon="share" title={t('links.shareTrustSummary')} onPress={props.onShareTrustSummary} />
            <SettingsRow icon="send" title={t('links.askForRatings')} onPress={props.onAskForRatings} />
            <SettingsRow icon="verified" title={t('links.checkTrustCode')} onPress={props.onCheckTrustCode} />
        </>
    );
}

interface ProfileContainerProps extends ProfileLinksProps {
    onOpenFieldEditor: (target: FieldEditorTarget) => void;
    onOpenPendingChanges: () => void;
}

export function ProfileContainer({
    onOpenFieldEditor,
    onOpenPendingChanges,
    ...linkProps
}: ProfileContainerProps): ReactElement {
    const { t } = useTranslation(['profile', 'common']);
    const { refresh } = useRuntime();
    const { member, fields } = useProfile();

    return (
        <ScreenFrame onRefresh={refresh}>
            <SyncStatusBanner onOpenPendingChanges={onOpenPendingChanges} />
            <IdentityCard member={member} />
            <SectionHeader
                title={t('fields')}
                action={{
                    label: t('common:actions.add'),
                    accessibilityLabel: t('addField'),
                    onPress: () => onOpenFieldEditor({}),
                }}
            />
            <OwnFieldList fields={fields} onEditField={(fieldId) => onOpenFieldEditor({ fieldId })} />
            <AppText variant="caption" color="onSurfaceVariant">
                {t('common:selfDeclared')}
            </AppText>
            {fields.every((field) => field.category === 'age') && <InfoBox>{t('noFields')}</InfoBox>}
            <ProfileLinks {...linkProps} />
        </ScreenFrame>
    );
}
