import { RATING_PARAMETERS, type RatingSummary, STARS } from '@ambocard/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatAverage } from '../../formatting/members.ts';
import { radii, spacing } from '../../theme/tokens.ts';
import { useColors } from '../../theme/useColors.ts';
import { AppText } from '../atoms/AppText.tsx';
import { Column } from '../atoms/Column.tsx';

/** At a font scale of 1. */
const LABEL_WIDTH = 108;

function RatingBar({ label, average }: { label: string; average: number | null }): ReactElement {
    const colors = useColors();
    const { fontScale } = useWindowDimensions();
    const value = average === null ? '–' : formatAverage(average);
    const percentage = ((average ?? 0) / STARS.max) * 100;

    return (
        <View accessible aria-label={`${label}, ${value}`} style={styles.row}>
            <AppText variant="bodySmall" style={{ width: LABEL_WIDTH * fontScale }}>
                {label}
            </AppText>
            <View style={[styles.track, { backgroundColor: colors.secondaryContainer }]}>
                <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors.primary }]} />
            </View>
            <AppText variant="label">{value}</AppText>
        </View>
    );
}

export function RatingBars({ ratingSummary }: { ratingSummary: RatingSummary }): ReactElement {
    const { t } = useTranslation();

    return (
        <Column gap="sm">
            {RATING_PARAMETERS.map((parameter) => (
                <RatingBar
                    key={parameter}
                    label={t(`ratingParameters.${parameter}`)}
                    average={ratingSummary[parameter]}
                />
            ))}
        </Column>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
    track: { flexGrow: 1, flexBasis: 80, borderRadius: radii.round },
    bar: { height: 8, borderRadius: radii.round },
});
