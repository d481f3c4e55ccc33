/* Fonts, the tokens of LOOK.md, and the page frame. */

@font-face {
    font-family: Roboto;
    font-weight: 400 700;
    font-display: swap;
    src: url('roboto-latin-wght-normal.woff2');
}

@font-face {
    font-family: Roboto;
    font-weight: 400 700;
    font-display: swap;
    src: url('roboto-latin-ext-wght-normal.woff2');
    unicode-range: U+0100-024F;
}

:root {
    --primary: #5136c2;
    --on-primary: #ffffff;
    --primary-container: #eeebfb;
    --surface: #ffffff;
    --surface-variant: #f6f9fb;
    --secondary-container: #edf2f9;
    --on-surface: #14161f;
    --on-surface-variant: #566b89;
    --outline: #7a8fad;
    --outline-variant: #d2ddec;
    --success: #256b29;
    --error: #c62828;
}

@media (prefers-color-scheme: dark) {
    :root {
        --primary: #b7a8ff;
        --on-primary: #1d1150;
        --primary-container: #2b2452;
        --surface: #11131a;
        --surface-variant: #1a1e28;
        --secondary-container: #222938;
        --on-surface: #eceff6;
        --on-surface-variant: #a3b2c9;
        --outline: #74859f;
        --outline-variant: #313b4e;
        --success: #8fd694;
        --error: #ff9c94;
    }
}

* {
    box-sizing: border-box;
    margin: 0;
}

body {
    display: flex;
    flex-direction: column;
    min-height: 100dvh;
    background: var(--surface);
    color: var(--on-surface);
    font:
        1rem/1.45 Roboto,
        system-ui,
        sans-serif;
    overflow-wrap: anywhere;
}

header {
    display: flex;
    justify-content: center;
    border-bottom: 1px solid var(--outline-variant);
}

main {
    display: flex;
    flex: 1;
    flex-direction: column;
    gap: 16px;
    width: 100%;
    max-width: 34rem;
    margin: 0 auto;
    padding: 24px 16px;
}

footer {
    padding: 0 16px 24px;
    color: var(--on-surface-variant);
    font-size: 0.875rem;
    text-align: center;
}

footer a {
    display: inline-block;
    padding: 14px 8px;
    color: inherit;
}

section,
form,
ul,
ol {
    display: flex;
    flex-direction: column;
    gap: 8px;
}

ul,
ol {
    padding-left: 20px;
}

li::marker {
    color: var(--primary);
    font-weight: 700;
}

h1 {
    font-size: 1.5rem;
    line-height: 1.25;
    text-wrap: balance;
}

h2 {
    font-size: 1.25rem;
    line-height: 1.3;
}

a {
    color: var(--primary);
}

:focus-visible {
    outline: 2px solid var(--primary);
    outline-offset: 2px;
}

.brand {
    display: flex;
    align-items: center;
    gap: 8px;
    padding: 12px;
    font-size: 1.25rem;
    font-weight: 700;
    text-decoration: none;
}

.muted {
    color: var(--on-surface-variant);
}

.invalid {
    color: var(--error);
}

.small {
    font-size: 0.875rem;
}
