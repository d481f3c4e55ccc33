import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardSheet, type CardChoiceProps } from './CardSheet.tsx';
import { OwnCardSummary } from './OwnCardSummary.tsx';

export function OwnCardSelect(props: CardChoiceProps): ReactElement {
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
