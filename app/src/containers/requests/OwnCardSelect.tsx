import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CardOptionsProps } from './CardOptions.tsx';
import { CardSheet } from './CardSheet.tsx';
import { OwnCardSummary } from './OwnCardSummary.tsx';

export function OwnCardSelect(props: CardOptionsProps): ReactElement {
    const { t } = useTranslation('requests');
    const [isSheetVisible, setIsSheetVisible] = useState(false);

    return (
        <>
            <OwnCardSummary card={props.card} onChange={() => setIsSheetVisible(true)} />
            <CardSheet
                {...props}
                title={t('card.choose')}
                visible={isSheetVisible}
                onDismiss={() => setIsSheetVisible(false)}
            />
        </>
    );
}
