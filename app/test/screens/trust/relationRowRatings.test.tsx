import { EMPTY_RATING_SUMMARY } from '@ambocard/core';
import { screen } from '@testing-library/react-native';
import { buildCounterpart, buildRelation } from '../../support/factories.ts';
import { renderApp } from '../../support/renderApp.tsx';
import { RATING_SUMMARY } from './trustScreens.ts';

test.each([
    ['4.7 (18)', 'a rated member', RATING_SUMMARY],
    ['No ratings', 'a member without ratings', EMPTY_RATING_SUMMARY],
])('a relation row shows "%s" for %s', async (expected, _description, ratingSummary) => {
    await renderApp({ relations: [buildRelation({ counterpart: buildCounterpart({ ratingSummary }) })] });

    expect(await screen.findByText(expected)).toBeVisible();
});
