import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/tokens.ts';
import { AppText } from '../atoms/AppText.tsx';
import { Icon } from '../atoms/Icon.tsx';
import { Touchable } from '../atoms/Touchable.tsx';

const STAR_COUNTS = [1, 2, 3, 4, 5];

interface StarInputProps {
    label: string;
    description: string;
    /** 0 when no star is selected. */
    value: number;
    onChange: (starCount: number) => void;
}

export function StarInput({ label, description, value, onChange }: StarInputProps): ReactElement {
    const { t } = useTranslation();

    return (
        <View>
            <AppText variant="subtitle">{label}</AppText>
            <AppText variant="bodySmall" color="onSurfaceVariant">
                {description}
            </AppText>
            <View role="radiogroup" aria-label={label} style={styles.stars}>
                {STAR_COUNTS.map((count) => {
                    const isFilled = count <= value;

                    return (
                        <Touchable
                            key={count}
                            role="radio"
                            aria-label={t('rating.stars', { label, count })}
                            aria-checked={count === value}
                            onPress={() => onChange(count)}
                            style={styles.star}
                        >
                            <Icon
                                name={isFilled ? 'starFilled' : 'star'}
                                color={isFilled ? 'star' : 'outline'}
                                size={32}
                            />
                        </Touchable>
                    );
                })}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    stars: { flexDirection: 'row', justifyContent: 'space-between', marginHorizontal: -spacing.sm },
    star: { padding: spacing.sm, borderRadius: radii.round },
});
