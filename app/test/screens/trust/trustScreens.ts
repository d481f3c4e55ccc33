import { EMPTY_RATING_SUMMARY } from '@ambocard/core';
import { buildProfile } from '../../support/factories.ts';
import { renderApp } from '../../support/renderApp.tsx';
import { openTab, pressButton } from '../../support/screenActions.ts';

export const LABEL_INPUT = 'Made for (optional)';
export const RATING_SUMMARY = {
    ratingCount: 18,
    average: 4.7,
    reliability: 4.8,
    honesty: 4.9,
    communication: 4.4,
    respect: 4.6,
};
export const RATED_PROFILE = buildProfile({ ratingSummary: RATING_SUMMARY });
export const UNRATED_PROFILE = buildProfile({ ratingSummary: EMPTY_RATING_SUMMARY });

/** Renders the app on the screen behind the Profile row that has `rowTitle`. */
export async function renderFromProfile(rowTitle, options = {}) {
    const app = await renderApp({ profile: RATED_PROFILE, ...options });

    await openTab('Profile');
    await pressButton(rowTitle);

    return app;
}
