import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { buildDevApi } from '../../../server/buildDevApi.ts';
import { createTemporaryDatabase, runAsOwner } from '../../../server/databases.ts';
import { COUNTERPARTS, MAJA } from '../../../server/seed/people.ts';
import { runSeedOnce } from '../../../server/seed/runSeedOnce.ts';
import { signInPerson } from '../../../server/seed/seedMember.ts';

let database;
let server;

beforeEach(async () => {
    database = await createTemporaryDatabase();
    server = await buildDevApi(database.databaseUrl);
});

afterEach(async () => {
    await server.close();
    await database.drop();
});

test('replaces the members of an interrupted seed', async () => {
    const interruptedSeed = runSeedOnce(database.databaseUrl, async () => {
        await signInPerson(server, COUNTERPARTS.erik);
        throw new Error('Interrupted');
    });
    await expect(interruptedSeed).rejects.toThrow('Interrupted');

    await runSeedOnce(database.databaseUrl, () => signInPerson(server, MAJA));

    const { rows } = await runAsOwner(database.databaseUrl, (client) => client.query('select legal_name from member'));
    expect(rows).toEqual([{ legal_name: 'Maja Lind' }]);
});

test('skips the seed when a member has signed in', async () => {
    const seed = vi.fn();
    await signInPerson(server, MAJA);

    await runSeedOnce(database.databaseUrl, seed);

    expect(seed).not.toHaveBeenCalled();
});
