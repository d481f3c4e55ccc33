import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText.tsx';
import { Column } from '../../components/atoms/Column.tsx';
import { InlineAction } from '../../components/atoms/InlineAction.tsx';
import { Row } from '../../components/atoms/Row.tsx';
import { usePublicPage } from '../../runtime/usePublicPage.ts';

export function LegalLinks(): ReactElement {
    const { t } = useTranslation('welcome');
    const openPage = usePublicPage();

    return (
        <Column align="center">
            <AppText variant="caption" color="onSurfaceVariant" align="center">
                {t('legal.consent')}
            </AppText>
            <Row justify="center" gap="xl" wrap>
                <InlineAction label={t('legal.terms')} onPress={() => openPage('/terms')} />
                <InlineAction label={t('legal.privacy')} onPress={() => openPage('/privacy')} />
            </Row>
        </Column>
    );
}
