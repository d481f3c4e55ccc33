import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText.tsx';
import { InlineAction } from '../../components/atoms/InlineAction.tsx';
import { Row } from '../../components/atoms/Row.tsx';
import { Banner } from '../../components/molecules/Banner.tsx';
import { ScreenFrame } from '../../components/molecules/ScreenFrame.tsx';
import { spacing } from '../../theme/tokens.ts';
import type { Links } from '../links/links.ts';
import { EidWebView, type WebViewRequest } from './EidWebView.tsx';

export function EidWebViewModal({ links, ...request }: WebViewRequest & { links: Links }): ReactElement {
    const { t } = useTranslation(['welcome', 'common']);
    const [isAppMissing, setIsAppMissing] = useState(false);

    function cancelVerification(): void {
        request.onOutcome({ status: 'failed', failure: 'cancelled' });
    }

    function openEidApp(url: string): void {
        setIsAppMissing(false);
        links.openUrl(url).catch(() => setIsAppMissing(true));
    }

    return (
        <Modal animationType="slide" onRequestClose={cancelVerification}>
            <ScreenFrame scrollable={false}>
                <View style={styles.header}>
                    <Row justify="space-between">
                        <AppText role="heading" variant="subtitle">
                            {t('verify')}
                        </AppText>
                        <InlineAction label={t('common:actions.cancel')} onPress={cancelVerification} />
                    </Row>
                    {isAppMissing && (
                        <Banner tone="warning" title={t('appMissing.title')} message={t('appMissing.message')} />
                    )}
                </View>
                <EidWebView {...request} onAppSwitch={openEidApp} />
            </ScreenFrame>
        </Modal>
    );
}

const styles = StyleSheet.create({
    header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
