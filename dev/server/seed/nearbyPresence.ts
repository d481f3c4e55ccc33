import { NEARBY, type Position } from '@ambocard/core';
import type { FastifyInstance } from 'fastify';
import { NEARBY_PEOPLE } from './people.ts';
import { signInPerson, type ApiCaller } from './seedMember.ts';

/** About 30 m from the position at which the preview starts. */
const POSITION: Position = { lat: 59.3328, lng: 18.0652 };
const RENEWAL_INTERVAL_MS = (NEARBY.visibilityMinutes - 1) * 60_000;

async function renewVisibility(call: ApiCaller): Promise<void> {
    await call('startNearbyVisibility', {});
    await call('sendNearbyPing', { body: POSITION });
}

/** Keeps NEARBY_PEOPLE visible, until the returned function is called. */
export async function keepSeededMembersNearby(server: FastifyInstance): Promise<() => void> {
    const callers = await Promise.all(Object.values(NEARBY_PEOPLE).map((person) => signInPerson(server, person)));

    // After a quick restart, the previous run's pings would rate limit the new ones.
    await server.database.runTransaction(({ db }) => db.deleteFrom('nearbyPing').execute());
    await Promise.all(callers.map(renewVisibility));

    const timer = setInterval(() => {
        Promise.all(callers.map(renewVisibility)).catch((error: unknown) => {
            server.log.error({ err: error }, 'Renewing the visibility of the seeded members failed');
        });
    }, RENEWAL_INTERVAL_MS);

    return () => clearInterval(timer);
}
