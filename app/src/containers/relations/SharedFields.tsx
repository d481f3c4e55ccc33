import type { Field } from '@ambocard/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText.tsx';
import { IconButton } from '../../components/atoms/IconButton.tsx';
import { RoundAction } from '../../components/atoms/RoundAction.tsx';
import { Row } from '../../components/atoms/Row.tsx';
import { FieldRow } from '../../components/molecules/FieldRow.tsx';
import { RowGroup } from '../../components/molecules/RowGroup.tsx';
import { useSnackbar } from '../../components/molecules/SnackbarProvider.tsx';
import { formatTimeAgo } from '../../formatting/dates.ts';
import { formatFieldLabel, formatFieldValue, getCategoryIcon, sortFields } from '../../formatting/fields.ts';
import { joinWithDots } from '../../formatting/lists.ts';
import { useClockValue } from '../../runtime/useClockValue.ts';
import { useCopyText } from '../../services/clipboard/useCopyText.ts';
import { useServices } from '../../services/servicesContext.ts';
import { getFieldUrl } from './fieldUrl.ts';

const SHORTCUT_CATEGORIES = ['phone', 'email'] as const;

interface SharedFieldRowProps {
    field: Field;
    onOpen: (() => Promise<void>) | undefined;
}

function SharedFieldRow({ field, onOpen }: SharedFieldRowProps): ReactElement {
    const { t } = useTranslation('relations');
    const copyText = useCopyText();
    const timeAgo = useClockValue(() => field.updatedAt && formatTimeAgo(field.updatedAt));

    return (
        <FieldRow
            icon={getCategoryIcon(field.category)}
            label={joinWithDots([formatFieldLabel(field), timeAgo && t('detail.updated', { time: timeAgo })])}
            value={formatFieldValue(field)}
            onPress={onOpen}
            trailing={
                <IconButton
                    icon="copy"
                    color="onSurfaceVariant"
                    label={t('detail.copy', { label: formatFieldLabel(field) })}
                    onPress={() => copyText(field.value)}
                />
            }
        />
    );
}

/** The counterpart's values, with shortcuts to call, mail and rate them. */
export function SharedFields({ fields, onRate }: { fields: Field[]; onRate: () => void }): ReactElement {
    const { t } = useTranslation(['relations', 'common']);
    const { links } = useServices();
    const showSnackbar = useSnackbar();

    function createOpenHandler(field: Field | undefined): (() => Promise<void>) | undefined {
        const url = field && getFieldUrl(field);

        return url ? () => links.openUrl(url).catch(() => showSnackbar(t('detail.cannotOpen'))) : undefined;
    }

    return (
        <>
            <Row justify="center" gap="lg" wrap>
                {SHORTCUT_CATEGORIES.map((category) => {
                    const onPress = createOpenHandler(fields.find((field) => field.category === category));

                    return (
                        onPress && (
                            <RoundAction
                                key={category}
                                icon={category}
                                label={t(`detail.${category}`)}
                                onPress={onPress}
                            />
                        )
                    );
                })}
                <RoundAction icon="star" label={t('detail.rate')} onPress={onRate} />
            </Row>
            <RowGroup>
                {sortFields(fields).map((field) => (
                    <SharedFieldRow key={field.id} field={field} onOpen={createOpenHandler(field)} />
                ))}
            </RowGroup>
            <AppText variant="caption" color="onSurfaceVariant">
                {t('common:selfDeclared')}
            </AppText>
        </>
    );
}
