import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { FakeServices } from '../fakes/fakeServices.ts';
import { PanelSection } from './PanelSection.tsx';
import { PanelSelect } from './PanelSelect.tsx';

const NO_FAULT = 'None';

/** Bodies for PUT /dev/faults. `*` matches every route. */
const FAULTS = new Map<string, object>([
    [NO_FAULT, {}],
    ['Slow (3 s)', { '*': { delayMs: 3_000 } }],
    ['Timeout (12 s)', { '*': { delayMs: 12_000 } }],
    ['Server error', { '*': { errorCode: 'internal_error' } }],
    ['Connection refused', { '*': { isRefused: true } }],
    ['Response dropped', { '*': { isResponseDropped: true } }],
    ['Edit conflict', { putField: { errorCode: 'version_conflict' }, putCard: { errorCode: 'version_conflict' } }],
]);

export function NetworkSection({ services }: { services: FakeServices }): ReactElement {
    const isOnline = useStore(services.connectivity.store);
    const [faultName, setFaultName] = useState(NO_FAULT);

    async function applyFault(name: string): Promise<void> {
        // The browser's own fetch works while the fake phone is offline.
        const response = await fetch(`${services.config.apiUrl}/dev/faults`, {
            method: 'PUT',
            headers: { 'Content-Type': 'application/json' },
            body: JSON.stringify({ faults: FAULTS.get(name) }),
        });

        if (!response.ok) {
            throw new Error(`PUT /dev/faults returned status=${response.status}`);
        }

        setFaultName(name);
    }

    return (
        <PanelSection title="Network">
            <label>
                Offline
                <input
                    type="checkbox"
                    checked={!isOnline}
                    onChange={() => services.connectivity.setOnline(!isOnline)}
                />
            </label>
            <PanelSelect
                label="Fault, for all tabs"
                value={faultName}
                options={[...FAULTS.keys()]}
                onChange={applyFault}
            />
        </PanelSection>
    );
}
