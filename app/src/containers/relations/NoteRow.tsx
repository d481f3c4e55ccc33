import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '../../components/molecules/SettingsRow.tsx';

export function NoteRow({ note, onPress }: { note: string; onPress: () => void }): ReactElement {
    const { t } = useTranslation('relations');

    return <SettingsRow icon="edit" title={t('note.title')} subtitle={note || t('note.hint')} onPress={onPress} />;
}
