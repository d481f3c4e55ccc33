import type { Position } from '@ambocard/core';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { DEFAULT_POSITION, getPositionNorth, type FakeLocation } from '../fakes/fakeLocation.ts';
import { PanelSection } from './PanelSection.tsx';
import { PanelSelect } from './PanelSelect.tsx';

const POSITIONS = new Map<string, Position | null>([
    ['Sergels torg', DEFAULT_POSITION],
    ['50 m north', getPositionNorth(50)],
    ['300 m north', getPositionNorth(300)],
    ['No fix', null],
]);

export function PositionSection({ location }: { location: FakeLocation }): ReactElement {
    const { position } = useStore(location.store);
    const names = [...POSITIONS.keys()];

    return (
        <PanelSection title="Position">
            <PanelSelect
                label="This phone is at"
                value={names.find((name) => POSITIONS.get(name)?.lat === position?.lat) ?? ''}
                options={names}
                onChange={(name) => location.setPosition(POSITIONS.get(name) ?? null)}
            />
        </PanelSection>
    );
}
