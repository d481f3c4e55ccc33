import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/molecules/Banner.tsx';
import { formatProblem } from '../../formatting/errors.ts';
import { useRuntime } from '../../runtime/useRuntime.ts';
import { useOutbox } from '../../store/hooks.ts';
import { getRecordId } from '../../sync/outbox/outboxItem.ts';

/** Says on the relation's own screen why the server refused an answer or a change. */
export function RejectionBanners({ relationId }: { relationId: string }): ReactElement[] {
    const { t } = useTranslation(['errors', 'common']);
    const { discardItem } = useRuntime();
    const notices = useOutbox().notices.filter((notice) => getRecordId(notice) === relationId);

    return notices.map(({ id, problem }) => (
        <Banner
            key={id}
            tone="error"
            title={t('title')}
            message={formatProblem(problem)}
            action={{ label: t('common:actions.dismiss'), onPress: () => discardItem(id) }}
        />
    ));
}
