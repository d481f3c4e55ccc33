import type { ReactElement } from 'react';
import { TEST_LOGINS } from '../server/testLogins.ts';
import { PanelSection } from './PanelSection.tsx';

export function TestLoginsSection(): ReactElement {
    return (
        <PanelSection title="Test logins">
            <small>Each tab is its own phone. Open a second login in a new tab to be two people.</small>
            <div className="actions">
                {Object.entries(TEST_LOGINS).map(([loginName, { identity, description }]) => (
                    <a key={loginName} href={`/?login=${loginName}`} title={description}>
                        {identity.givenName}
                    </a>
                ))}
            </div>
        </PanelSection>
    );
}
