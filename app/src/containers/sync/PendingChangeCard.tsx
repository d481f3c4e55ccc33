import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText.tsx';
import { InlineAction } from '../../components/atoms/InlineAction.tsx';
import { Row } from '../../components/atoms/Row.tsx';
import { useConfirm } from '../../components/molecules/DialogProvider.tsx';
import { OutlinedCard } from '../../components/molecules/OutlinedCard.tsx';
import { formatDateTime } from '../../formatting/dates.ts';
import { formatProblem } from '../../formatting/errors.ts';
import { useRuntime } from '../../runtime/useRuntime.ts';
import { useProfile, useRelation } from '../../store/hooks.ts';
import { getRecordId, type OutboxItem } from '../../sync/outbox/outboxItem.ts';
import { isRevocation } from '../../sync/outbox/revocations.ts';
import { formatChangeTitle, formatChangeValue } from './changeDescription.ts';

interface PendingChangeCardProps {
    item: OutboxItem;
    onOpenRequest: (relationId: string) => void;
}

/** A queued item with Discard, or a rejected one with its reason and Dismiss. */
export function PendingChangeCard({ item, onOpenRequest }: PendingChangeCardProps): ReactElement {
    const { t } = useTranslation('sync');
    const { discardItem } = useRuntime();
    const confirm = useConfirm();
    const profile = useProfile();
    const relation = useRelation(getRecordId(item));

    const title = formatChangeTitle(item, profile, relation);
    const value = formatChangeValue(item, profile);
    const action = item.problem ? 'dismiss' : 'discard';

    function confirmDiscard(): Promise<boolean> {
        return confirm({
            title: t('discardDialog.title'),
            message: t(isRevocation(item) ? 'discardDialog.revocationMessage' : 'discardDialog.message'),
            confirmLabel: t('pendingChanges.discard'),
            destructive: true,
        });
    }

    async function removeItem(): Promise<void> {
        if (item.problem || (await confirmDiscard())) {
            await discardItem(item.id);
        }
    }

    return (
        <OutlinedCard>
            <AppText variant="subtitle">{title}</AppText>
            {value !== '' && <AppText selectable>{value}</AppText>}
            {item.problem && (
                <AppText variant="bodySmall" color="error">
                    {formatProblem(item.problem)}
                </AppText>
            )}
            {!item.problem && isRevocation(item) && (
                <AppText variant="bodySmall" color="warning">
                    {t('pendingChanges.accessRemains')}
                </AppText>
            )}
            <Row justify="space-between" wrap>
                <AppText variant="caption" color="onSurfaceVariant">
                    {formatDateTime(item.createdAt)}
                </AppText>
                {item.problem && item.routeName === 'createRelation' && (
                    <InlineAction
                        label={t('pendingChanges.open')}
                        accessibilityLabel={t('pendingChanges.openLabel', { title })}
                        onPress={() => onOpenRequest(item.input.body.id)}
                    />
                )}
                <InlineAction
                    label={t(`pendingChanges.${action}`)}
                    accessibilityLabel={t(`pendingChanges.${action}Label`, { title })}
                    onPress={removeItem}
                />
            </Row>
        </OutlinedCard>
    );
}
