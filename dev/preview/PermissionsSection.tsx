import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { FakeAppState } from '../fakes/fakeAppState.ts';
import type { FakePermission } from '../fakes/fakePermission.ts';
import type { FakeServices } from '../fakes/fakeServices.ts';
import { PanelSection } from './PanelSection.tsx';
import { PanelSelect } from './PanelSelect.tsx';

const PERMISSION_STATES = ['undetermined', 'granted', 'denied', 'blocked'] as const;

interface PermissionSelectProps<State> {
    label: string;
    fake: FakePermission<State>;
    options: readonly State[];
    appState: FakeAppState;
}

function PermissionSelect<State extends string>({
    label,
    fake,
    options,
    appState,
}: PermissionSelectProps<State>): ReactElement {
    const { permission } = useStore(fake.permissionStore);

    // A phone's user leaves the app to change a permission, and the app reads it again when they return.
    function changeInSettings(value: State): void {
        appState.setForeground(false);
        fake.setPermission(value);
        appState.setForeground(true);
    }

    return <PanelSelect label={label} value={permission} options={options} onChange={changeInSettings} />;
}

export function PermissionsSection({ services }: { services: FakeServices }): ReactElement {
    const { addressBook, appState, location, push, scanner } = services;

    return (
        <PanelSection title="Permissions">
            <PermissionSelect
                label="Location"
                fake={location}
                appState={appState}
                options={[...PERMISSION_STATES, 'approximate']}
            />
            <PermissionSelect label="Camera" fake={scanner} appState={appState} options={PERMISSION_STATES} />
            <PermissionSelect label="Notifications" fake={push} appState={appState} options={PERMISSION_STATES} />
            <PermissionSelect
                label="Contacts"
                fake={addressBook}
                appState={appState}
                options={[...PERMISSION_STATES, 'limited']}
            />
        </PanelSection>
    );
}
