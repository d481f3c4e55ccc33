import { buildCodeUrl, parseCode } from '@ambocard/core';
import { useState, type ReactElement } from 'react';
import type { FakeServices } from '../fakes/fakeServices.ts';
import { PanelSection } from './PanelSection.tsx';

export function CodeSection({ services }: { services: FakeServices }): ReactElement {
    const [text, setText] = useState('');
    const inviteCode = parseCode('invite', text) ?? text.trim();
    const url = URL.canParse(text) ? text : buildCodeUrl('invite', services.config.linkUrl, inviteCode);

    return (
        <PanelSection title="Camera and links">
            <input
                aria-label="Invite code or link"
                placeholder="Invite code or link"
                value={text}
                onChange={(event) => setText(event.target.value)}
            />
            <div className="actions">
                <button onClick={() => services.scanner.scanCode(url)}>Show to the camera</button>
                <button onClick={() => services.links.receiveUrl(url)}>Open as a link</button>
            </div>
        </PanelSection>
    );
}
