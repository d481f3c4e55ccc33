import type { EidCountry } from '@ambocard/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/atoms/SelectField.tsx';
import { BottomSheet } from '../../components/molecules/BottomSheet.tsx';
import { InfoBox } from '../../components/molecules/InfoBox.tsx';
import { RadioRow } from '../../components/molecules/RadioRow.tsx';
import { joinWithDots } from '../../formatting/lists.ts';
import { formatCountry } from '../../formatting/members.ts';

interface CountryPickerProps {
    countries: EidCountry[];
    selectedCountry: EidCountry;
    onSelect: (countryCode: string) => void;
}

export function CountryPicker({ countries, selectedCountry, onSelect }: CountryPickerProps): ReactElement {
    const { t, i18n } = useTranslation('welcome');
    const [isOpen, setIsOpen] = useState(false);
    const options = countries
        .map((eidCountry) => ({ ...eidCountry, name: formatCountry(eidCountry.country) }))
        .sort((first, second) => first.name.localeCompare(second.name, i18n.language));
    const value = joinWithDots([formatCountry(selectedCountry.country), selectedCountry.eidName]);

    function selectCountry(countryCode: string): void {
        onSelect(countryCode);
        setIsOpen(false);
    }

    return (
        <>
            <SelectField label={t('country.label')} value={value} onPress={() => setIsOpen(true)} />
            <BottomSheet visible={isOpen} title={t('country.choose')} onDismiss={() => setIsOpen(false)}>
                {options.map(({ country, name, eidName }) => (
                    <RadioRow
                        key={country}
                        title={name}
                        subtitle={eidName}
                        checked={country === selectedCountry.country}
                        onPress={() => selectCountry(country)}
                    />
                ))}
                <InfoBox>{t('country.hint')}</InfoBox>
            </BottomSheet>
        </>
    );
}
