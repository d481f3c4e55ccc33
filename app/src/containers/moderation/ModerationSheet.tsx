import type { Relation } from '@ambocard/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/molecules/ActionSheet.tsx';
import { useConfirm } from '../../components/molecules/DialogProvider.tsx';
import { formatMemberName } from '../../formatting/members.ts';
import { useEnqueueWrite } from '../../runtime/useEnqueueWrite.ts';

interface ModerationSheetProps {
    relation: Relation;
    visible: boolean;
    onReport: () => void;
    onDismiss: () => void;
}

export function ModerationSheet({ relation, visible, onReport, onDismiss }: ModerationSheetProps): ReactElement {
    const { t } = useTranslation('moderation');
    const confirm = useConfirm();
    const enqueueWrite = useEnqueueWrite();
    const name = formatMemberName(relation.counterpart);

    async function blockCounterpart(): Promise<void> {
        if (
            await confirm({
                title: t('block.title', { name }),
                message: t('block.message'),
                confirmLabel: t('block.action'),
                destructive: true,
            })
        ) {
            await enqueueWrite('blockCounterpart', { params: { id: relation.id } });
        }
    }

    const reportAction = { icon: 'report', label: t('report.title'), onPress: onReport } as const;
    const blockAction = {
        icon: 'block',
        label: t('block.action'),
        destructive: true,
        onPress: blockCounterpart,
    } as const;

    return (
        <ActionSheet
            visible={visible}
            title={name}
            actions={relation.counterpart.isBlocked ? [reportAction] : [reportAction, blockAction]}
            onDismiss={onDismiss}
        />
    );
}
