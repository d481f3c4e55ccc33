import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../components/molecules/SnackbarProvider.tsx';
import { useServices } from '../servicesContext.ts';

export function useCopyText(): (text: string) => Promise<void> {
    const { t } = useTranslation();
    const { clipboard } = useServices();
    const showSnackbar = useSnackbar();

    return async (text) => {
        await clipboard.copyText(text);
        showSnackbar(t('copied'));
    };
}
