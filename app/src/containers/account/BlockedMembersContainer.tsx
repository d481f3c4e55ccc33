import type { Block } from '@ambocard/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineAction } from '../../components/atoms/InlineAction.tsx';
import { useConfirm } from '../../components/molecules/DialogProvider.tsx';
import { ListFrame } from '../../components/molecules/ListFrame.tsx';
import { MemberRow } from '../../components/molecules/MemberRow.tsx';
import { OutcomeView } from '../../components/molecules/OutcomeView.tsx';
import { useSnackbar } from '../../components/molecules/SnackbarProvider.tsx';
import { formatDate } from '../../formatting/dates.ts';
import { formatMemberName } from '../../formatting/members.ts';
import { useApiMutation } from '../../runtime/useApiMutation.ts';
import { useApiQuery } from '../../runtime/useApiQuery.ts';
import { useRuntime } from '../../runtime/useRuntime.ts';
import { QueryFallback } from './QueryFallback.tsx';

export function BlockedMembersContainer(): ReactElement {
    const { t } = useTranslation('account');
    const { data, error, reload } = useApiQuery('listBlocks', {});

    if (!data || error) {
        return <QueryFallback error={error} onRetry={reload} />;
    }

    return (
        <ListFrame
            data={data.blocks}
            keyExtractor={(block) => block.id}
            renderItem={({ item }) => <BlockedMemberRow block={item} onUnblocked={reload} />}
            empty={
                <OutcomeView
                    illustration="success"
                    title={t('blocked.empty.title')}
                    message={t('blocked.empty.message')}
                />
            }
            onRefresh={reload}
        />
    );
}

function BlockedMemberRow({ block, onUnblocked }: { block: Block; onUnblocked: () => Promise<unknown> }): ReactElement {
    const { t } = useTranslation('account');
    const { refresh } = useRuntime();
    const confirm = useConfirm();
    const mutate = useApiMutation();
    const showSnackbar = useSnackbar();
    const name = formatMemberName(block.counterpart);

    async function unblockMember(): Promise<void> {
        const isConfirmed = await confirm({
            title: t('blocked.unblockQuestion', { name }),
            message: t('blocked.unblockMessage'),
            confirmLabel: t('blocked.unblock'),
        });

        if (isConfirmed && (await mutate('deleteBlock', { params: { id: block.id } }))) {
            showSnackbar(t('blocked.unblocked', { name }));
            // The cached relations with this member still have isBlocked set.
            await Promise.all([onUnblocked(), refresh()]);
        }
    }

    return (
        <MemberRow
            name={name}
            subtitle={t('blocked.since', { date: formatDate(block.createdAt) })}
            isVerified={!block.counterpart.isDeleted}
            trailing={
                <InlineAction
                    label={t('blocked.unblock')}
                    accessibilityLabel={t('blocked.unblockMember', { name })}
                    onPress={unblockMember}
                />
            }
        />
    );
}
