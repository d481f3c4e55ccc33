:root {
    color-scheme: light dark;
    --accent: light-dark(#5136c2, #b7a8ff);
    --backdrop: light-dark(#edf2f9, #08090d);
    --border: 1px solid light-dark(#d2ddec, #313b4e);
    --muted: light-dark(#566b89, #a3b2c9);
    --surface: light-dark(#ffffff, #11131a);
}

.preview {
    display: flex;
    flex: 1;
    min-width: 0;
}

.phone {
    display: flex;
    flex: 1;
    position: relative;
    overflow: hidden;
    isolation: isolate;
}

.panel-handle {
    position: fixed;
    top: 0;
    left: calc(50% - 32px);
    z-index: 2;
    box-sizing: border-box;
    width: 64px;
    height: 14px;
    padding: 4px 16px 7px;
    border: 0;
    background: var(--muted) content-box;
    opacity: 0.25;
    cursor: pointer;

    &:hover,
    &[aria-expanded='true'] {
        opacity: 1;
    }
}

.panel {
    position: fixed;
    inset: 0 0 auto;
    z-index: 1;
    box-sizing: border-box;
    max-height: 75%;
    overflow-y: auto;
    border-bottom: var(--border);
    background: var(--surface);
    font:
        13px/1.4 system-ui,
        sans-serif;
    overflow-wrap: anywhere;

    section {
        display: grid;
        gap: 8px;
        padding: 12px 16px;
    }

    section + section {
        border-top: var(--border);
    }

    h2,
    p,
    ul,
    dl,
    dd {
        margin: 0;
        padding: 0;
        font-size: inherit;
        list-style: none;
    }

    ul {
        display: grid;
        gap: 4px;
    }

    dl {
        display: grid;
        grid-template-columns: 72px 1fr;
        gap: 4px;
    }

    dd:empty::before {
        content: '–';
    }

    small,
    dt {
        color: var(--muted);
        font-size: 12px;
    }

    a,
    button {
        color: var(--accent);
        cursor: pointer;
    }

    label {
        display: flex;
        align-items: center;
        justify-content: space-between;
        gap: 8px;
    }

    button,
    input,
    select,
    .actions a {
        min-width: 0;
        padding: 4px 10px;
        border: var(--border);
        border-radius: 6px;
        background: var(--surface);
        font: inherit;
        text-decoration: none;
        accent-color: var(--accent);
    }

    select {
        width: 170px;
    }

    .actions {
        display: flex;
        flex-wrap: wrap;
        gap: 8px;
    }
}

.preview.wide {
    align-items: center;
    justify-content: center;
    gap: 24px;
    background: var(--backdrop);

    .phone,
    .panel {
        position: relative;
        flex: 0 0 390px;
        height: min(844px, 100vh - 32px);
        max-height: none;
        border: var(--border);
        border-radius: 20px;
    }

    .panel {
        flex-basis: 340px;
    }
}
