import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useColors } from '../../theme/useColors.ts';

export function Spinner({ label }: { label?: string }): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();

    return (
        <ActivityIndicator
            accessible
            role="progressbar"
            aria-label={label ?? t('loading')}
            size="large"
            color={colors.primary}
        />
    );
}
