/* The web forms of the app's components. */

.hero {
    display: flex;
    flex-direction: column;
    align-items: center;
    gap: 8px;
    text-align: center;
}

.card {
    gap: 12px;
    padding: 16px;
    border: 1px solid var(--outline-variant);
    border-radius: 12px;
}

.card > h2,
.info-box > h2 {
    color: var(--on-surface);
    font-size: 1rem;
}

.info-box {
    padding: 16px;
    border-radius: 8px;
    background: var(--surface-variant);
    color: var(--on-surface-variant);
    font-size: 0.875rem;
}

.info-box strong {
    display: block;
    color: var(--on-surface);
    font-size: 1rem;
}

.code {
    text-align: center;
}

.code strong {
    font-size: 1.5rem;
    letter-spacing: 0.08em;
    user-select: all;
}

.tag {
    align-self: flex-start;
    padding: 4px 8px;
    border-radius: 4px;
    background: var(--secondary-container);
    color: var(--on-surface-variant);
    font-size: 0.875rem;
    font-weight: 500;
}

.button {
    display: block;
    min-height: 48px;
    padding: 12px 16px;
    border: 1px solid var(--primary);
    border-radius: 8px;
    background: var(--primary);
    color: var(--on-primary);
    font: inherit;
    font-weight: 500;
    text-align: center;
    text-decoration: none;
    cursor: pointer;
}

.button.outlined {
    border-color: var(--outline-variant);
    background: none;
    color: var(--primary);
}

.button:hover,
.button:active {
    opacity: 0.85;
}

.button-row {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(7.5rem, 1fr));
    gap: 12px;
}

label {
    font-size: 0.875rem;
    font-weight: 500;
}

input {
    width: 100%;
    padding: 12px;
    border: 1px solid var(--outline);
    border-radius: 8px;
    background: none;
    color: inherit;
    font: inherit;
    font-size: 1.25rem;
    letter-spacing: 0.08em;
}

input[aria-invalid='true'] {
    border-color: var(--error);
}

form .button {
    margin-top: 8px;
}

.member {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 12px;
}

.member-name {
    flex: 1 1 6rem;
}

.avatar {
    display: grid;
    place-items: center;
    width: 56px;
    height: 56px;
    border-radius: 50%;
    background: var(--primary-container);
    color: var(--primary);
    font-size: 20px;
    font-weight: 500;
}

.verified-badge {
    fill: none;
    stroke: var(--primary);
    stroke-width: 1.75;
    stroke-linecap: round;
    stroke-linejoin: round;
    vertical-align: -2px;
}

.average {
    color: var(--on-surface-variant);
    font-size: 0.75rem;
    text-align: right;
}

.average strong {
    display: block;
    color: var(--on-surface);
    font-size: 1.75rem;
    line-height: 1.2;
}

.rating-bars {
    display: grid;
    grid-template-columns: auto minmax(4rem, 1fr);
    gap: 8px 12px;
    font-size: 0.875rem;
}

.rating-bars dd {
    display: flex;
    align-items: center;
    gap: 12px;
    font-weight: 500;
    white-space: nowrap;
}

.rating-bars svg {
    flex: 1;
    width: 0;
    border-radius: 4px;
    background: var(--secondary-container);
    fill: var(--primary);
}
