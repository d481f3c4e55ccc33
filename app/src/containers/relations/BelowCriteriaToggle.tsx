import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/atoms/AppText.tsx';
import { Icon } from '../../components/atoms/Icon.tsx';
import { Touchable } from '../../components/atoms/Touchable.tsx';
import { TOUCH_TARGET_SIZE } from '../../theme/tokens.ts';

interface BelowCriteriaToggleProps {
    requestCount: number;
    isExpanded: boolean;
    onExpandedChange: (isExpanded: boolean) => void;
}

export function BelowCriteriaToggle({
    requestCount,
    isExpanded,
    onExpandedChange,
}: BelowCriteriaToggleProps): ReactElement {
    const { t } = useTranslation('relations');

    return (
        <Touchable aria-expanded={isExpanded} style={styles.toggle} onPress={() => onExpandedChange(!isExpanded)}>
            <AppText variant="label" color="onSurfaceVariant">
                {t('sections.belowCriteria', { requestCount })}
            </AppText>
            <Icon name={isExpanded ? 'chevronUp' : 'chevronDown'} size={20} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    toggle: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        minHeight: TOUCH_TARGET_SIZE,
    },
});
