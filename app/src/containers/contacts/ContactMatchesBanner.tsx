import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/molecules/Banner.tsx';

interface ContactMatchesBannerProps {
    relationCount: number;
    onOpenContactLinks: () => void;
}

export function ContactMatchesBanner({
    relationCount,
    onOpenContactLinks,
}: ContactMatchesBannerProps): ReactElement | null {
    const { t } = useTranslation('contacts');

    if (relationCount === 0) {
        return null;
    }

    return (
        <Banner
            tone="primary"
            icon="contacts"
            title={t('matches.title', { count: relationCount })}
            action={{ label: t('matches.review'), onPress: onOpenContactLinks }}
        />
    );
}
