import type { SharedFile } from '@ambocard/app/services/sharing/sharing.ts';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { FakeServices } from '../fakes/fakeServices.ts';
import { PanelSection } from './PanelSection.tsx';

function toDataUrl({ mimeType, content, encoding }: SharedFile): string {
    return `data:${mimeType};${encoding},${encodeURIComponent(content)}`;
}

/** The latest text, file and URL that the app passed to the system. */
export function OutputSection({ services }: { services: FakeServices }): ReactElement {
    const sharedText = useStore(services.sharing.store, ({ texts }) => texts.at(-1));
    const sharedFile = useStore(services.sharing.store, ({ files }) => files.at(-1));
    const copiedText = useStore(services.clipboard.store, ({ text }) => text);
    const openedUrl = useStore(services.links.store, ({ openedUrls }) => openedUrls.at(-1));

    return (
        <PanelSection title="Sent to other apps">
            <dl>
                <dt>Shared</dt>
                <dd aria-label="Shared text">{sharedText}</dd>
                <dt>File</dt>
                <dd>
                    {sharedFile && (
                        <a href={toDataUrl(sharedFile)} download={sharedFile.name}>
                            {sharedFile.name}
                        </a>
                    )}
                </dd>
                <dt>Clipboard</dt>
                <dd aria-label="Clipboard text">{copiedText}</dd>
                <dt>Opened</dt>
                <dd>
                    {openedUrl && (
                        <a href={openedUrl} target="_blank" rel="noreferrer">
                            {openedUrl}
                        </a>
                    )}
                </dd>
            </dl>
        </PanelSection>
    );
}
