import type { RecipientPreview, RequestTarget } from '@ambocard/core';
import { useApiQuery, type ApiQuery } from '../../runtime/useApiQuery.ts';

/** Loads nothing for a Nearby handle, whose row already holds the preview. */
export function useRecipientPreview(target: RequestTarget): ApiQuery<RecipientPreview> {
    const code = 'inviteCode' in target ? target.inviteCode : '';
    const id = 'relationId' in target ? target.relationId : '';
    const inviteQuery = useApiQuery('previewInvite', { params: { code } }, { isEnabled: code !== '' });
    const counterpartQuery = useApiQuery('previewCounterpart', { params: { id } }, { isEnabled: id !== '' });

    return id === '' ? inviteQuery : counterpartQuery;
}
