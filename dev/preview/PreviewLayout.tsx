import { useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import type { FakeServices } from '../fakes/fakeServices.ts';
import { AddressBookSection } from './AddressBookSection.tsx';
import { CodeSection } from './CodeSection.tsx';
import { NetworkSection } from './NetworkSection.tsx';
import { OutputSection } from './OutputSection.tsx';
import { PermissionsSection } from './PermissionsSection.tsx';
import { PositionSection } from './PositionSection.tsx';
import { TestLoginsSection } from './TestLoginsSection.tsx';
import './preview.css';

/** From this window width, the panel fits beside the app. */
const WIDE_LAYOUT_MIN_WIDTH = 800;

export function PreviewLayout({ services, children }: { services: FakeServices; children: ReactNode }): ReactElement {
    const isWide = useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
    const [isPanelOpen, setIsPanelOpen] = useState(false);

    return (
        <div className={isWide ? 'preview wide' : 'preview'}>
            <main className="phone">{children}</main>
            <button
                className="panel-handle"
                aria-label="Device panel"
                title="Device panel"
                aria-expanded={isPanelOpen}
                hidden={isWide}
                onClick={() => setIsPanelOpen(!isPanelOpen)}
            />
            <aside className="panel" aria-label="Device panel" hidden={!isWide && !isPanelOpen}>
                <TestLoginsSection />
                <CodeSection services={services} />
                <OutputSection services={services} />
                <NetworkSection services={services} />
                <PositionSection location={services.location} />
                <PermissionsSection services={services} />
                <AddressBookSection services={services} />
            </aside>
        </div>
    );
}
