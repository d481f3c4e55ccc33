import type { EidCountry } from '@ambocard/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NetworkError } from '../../api/errors.ts';
import { Button } from '../../components/atoms/Button.tsx';
import { ScreenFrame } from '../../components/molecules/ScreenFrame.tsx';
import { useApiQuery, type ApiQuery } from '../../runtime/useApiQuery.ts';
import { useServices } from '../../services/servicesContext.ts';
import { useIsOnline } from '../../store/hooks.ts';
import { CountryPicker } from './CountryPicker.tsx';
import { LegalLinks } from './LegalLinks.tsx';
import { useVerification } from './useVerification.ts';
import { WelcomeBody, type Availability } from './WelcomeBody.tsx';

function getAvailability(isOnline: boolean, { data, error }: ApiQuery<{ countries: EidCountry[] }>): Availability {
    if (!isOnline || error instanceof NetworkError) {
        return 'offline';
    }

    return error !== null || data?.countries.length === 0 ? 'unavailable' : 'available';
}

export function WelcomeContainer({ onCheckTrustCode }: { onCheckTrustCode: () => void }): ReactElement {
    const { t } = useTranslation(['welcome', 'common']);
    const { deviceInfo, idVerifier } = useServices();
    const countryQuery = useApiQuery('listEidCountries', {});
    const availability = getAvailability(useIsOnline(), countryQuery);
    const { isVerifying, lastResult, startVerification } = useVerification();
    const [countryCode, setCountryCode] = useState(deviceInfo.getRegionCode);

    const countries = countryQuery.data?.countries ?? [];
    const selectedCountry = countries.find(({ country }) => country === countryCode) ?? countries[0];

    const footer = (
        <>
            {selectedCountry && (
                <CountryPicker countries={countries} selectedCountry={selectedCountry} onSelect={setCountryCode} />
            )}
            {availability === 'available' ? (
                <Button
                    label={lastResult?.status === 'failed' ? t('common:actions.retry') : t('verify')}
                    busy={isVerifying || selectedCountry === undefined}
                    onPress={() => selectedCountry && startVerification(selectedCountry)}
                />
            ) : (
                <Button label={t('common:actions.retry')} onPress={countryQuery.reload} />
            )}
            <Button variant="text" label={t('checkTrustCode')} onPress={onCheckTrustCode} />
        </>
    );

    return (
        <>
            <ScreenFrame footer={footer}>
                <WelcomeBody availability={availability} lastResult={lastResult} />
                <LegalLinks />
            </ScreenFrame>
            <idVerifier.VerificationModal />
        </>
    );
}
