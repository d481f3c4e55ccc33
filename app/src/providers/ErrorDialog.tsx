import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ConfirmDialog } from '../components/molecules/ConfirmDialog.tsx';
import { formatError } from '../formatting/errors.ts';
import { useRuntime } from '../runtime/useRuntime.ts';

/** Shows the error last passed to `showError`. */
export function ErrorDialog(): ReactElement | null {
    const { t } = useTranslation(['errors', 'common']);
    const store = useRuntime().stores.errorDialog;
    const { report } = useStore(store);

    if (report === null) {
        return null;
    }

    return (
        <ConfirmDialog
            title={t('title')}
            message={formatError(report.error)}
            confirmLabel={t('common:actions.ok')}
            onClose={() => store.setState({ report: null })}
        />
    );
}
