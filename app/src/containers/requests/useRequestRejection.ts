import type { Problem } from '@ambocard/core';
import { useOutbox } from '../../store/hooks.ts';
import type { OutboxItem } from '../../sync/outbox/outboxItem.ts';

export type RequestRejection = OutboxItem<'createRelation'> & { problem: Problem };

export function useRequestRejection(relationId: string): RequestRejection | undefined {
    const rejections = useOutbox().notices.filter((notice) => notice.routeName === 'createRelation');

    return rejections.find((rejection) => rejection.input.body.id === relationId);
}
