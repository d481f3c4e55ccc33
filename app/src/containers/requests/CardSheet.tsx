import type { ReactElement } from 'react';
import { BottomSheet } from '../../components/molecules/BottomSheet.tsx';
import { CardOptions, type CardOptionsProps } from './CardOptions.tsx';

interface CardSheetProps extends CardOptionsProps {
    visible: boolean;
    title: string;
    onDismiss: () => void;
}

export function CardSheet({
    visible,
    title,
    onDismiss,
    onSelect,
    onEditCard,
    ...optionsProps
}: CardSheetProps): ReactElement {
    return (
        <BottomSheet visible={visible} title={title} onDismiss={onDismiss}>
            <CardOptions
                {...optionsProps}
                onSelect={(card) => {
                    onDismiss();
                    onSelect(card);
                }}
                onEditCard={(cardId) => {
                    onDismiss();
                    onEditCard(cardId);
                }}
            />
        </BottomSheet>
    );
}
