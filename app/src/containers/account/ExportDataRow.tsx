import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/atoms/Icon.tsx';
import { SettingsRow } from '../../components/molecules/SettingsRow.tsx';
import { useApiMutation } from '../../runtime/useApiMutation.ts';
import { useServices } from '../../services/servicesContext.ts';

const EXPORT_FILE = { name: 'ambocard-data.json', mimeType: 'application/json', encoding: 'utf8' } as const;

export function ExportDataRow(): ReactElement {
    const { t } = useTranslation('account');
    const { sharing } = useServices();
    const mutate = useApiMutation();

    async function exportData(): Promise<void> {
        const result = await mutate('exportAccount', {});

        if (result) {
            await sharing.shareFile({ ...EXPORT_FILE, content: JSON.stringify(result.data, null, 2) });
        }
    }

    return (
        <SettingsRow
            icon="download"
            title={t('export.title')}
            subtitle={t('export.summary')}
            trailing={<Icon name="share" size={20} />}
            onPress={exportData}
        />
    );
}
