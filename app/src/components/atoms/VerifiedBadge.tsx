import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './Icon.tsx';

export function VerifiedBadge(): ReactElement {
    const { t } = useTranslation();

    return (
        <View accessible role="img" aria-label={t('verifiedWithEid')}>
            <Icon name="verified" color="primary" size={16} />
        </View>
    );
}
