import { BottomSheet } from '@ambocard/app/components/molecules/BottomSheet.tsx';
import { SettingsRow } from '@ambocard/app/components/molecules/SettingsRow.tsx';
import type { ComponentType, ReactElement } from 'react';
import { createStore, useStore } from 'zustand';
import { TEST_LOGINS, type TestIdentity } from '../server/testLogins.ts';

interface LoginPicker {
    /** Opens the sheet. Resolves with null when it is dismissed. */
    pickIdentity: () => Promise<TestIdentity | null>;
    LoginSheet: ComponentType;
}

export function createLoginPicker(): LoginPicker {
    const store = createStore<{ onPick?: (identity: TestIdentity | null) => void }>(() => ({}));

    async function pickIdentity(): Promise<TestIdentity | null> {
        const identity = await new Promise<TestIdentity | null>((resolve) => store.setState({ onPick: resolve }));
        store.setState({ onPick: undefined });

        return identity;
    }

    function LoginSheet(): ReactElement {
        const { onPick } = useStore(store);

        return (
            <BottomSheet visible={onPick !== undefined} title="Test logins" onDismiss={() => onPick?.(null)}>
                {Object.values(TEST_LOGINS).map(({ identity, description }) => (
                    <SettingsRow
                        key={identity.subject}
                        icon="profile"
                        title={`${identity.givenName} ${identity.familyName}`}
                        subtitle={description}
                        onPress={() => onPick?.(identity)}
                    />
                ))}
            </BottomSheet>
        );
    }

    return { pickIdentity, LoginSheet };
}
