import { getServerTime } from '../../src/runtime/serverClock.ts';
import { setClockTime } from '../support/clock.ts';
import { buildInvite, buildRelation, getTimeAfterDays } from '../support/factories.ts';
import { startPhone } from '../support/startPhone.ts';

const DAY_MS = 24 * 60 * 60 * 1000;

/** The account's data arrives only once the server's clock is `offsetMs` ahead of the phone's. */
async function startPhoneWithClockOffset(offsetMs, account) {
    const phone = await startPhone();
    phone.stub.setClockOffset(offsetMs);
    Object.assign(phone.stub.account, account);
    await phone.syncOnline();

    return phone;
}

test("keeps a relation that has expired only by the phone's fast clock", async () => {
    const relations = [buildRelation({ expiresAt: getTimeAfterDays(-1) })];

    const phone = await startPhoneWithClockOffset(-2 * DAY_MS, { relations });

    expect(phone.view.relations).toMatchObject([{ status: 'active' }]);
});

test("shows an invite that has expired only by the phone's fast clock", async () => {
    const invites = [buildInvite({ expiresAt: getTimeAfterDays(-1) })];

    const phone = await startPhoneWithClockOffset(-2 * DAY_MS, { invites });

    expect(phone.view.invites).toMatchObject(invites);
});

test("expires a relation although the phone's clock is slow", async () => {
    const relations = [buildRelation({ expiresAt: getTimeAfterDays(1) })];

    const phone = await startPhoneWithClockOffset(2 * DAY_MS, { relations });

    expect(phone.view.relations).toMatchObject([{ status: 'expired', fields: [] }]);
});

test('uses the stored offset after a launch without a connection', async () => {
    const relations = [buildRelation({ expiresAt: getTimeAfterDays(1) })];
    const phone = await startPhoneWithClockOffset(2 * DAY_MS, { relations });
    phone.services.connectivity.setOnline(false);
    // The responses to another phone reset the offset in memory, as the end of a process does.
    await startPhone();

    await phone.restart();

    expect(phone.view.relations).toMatchObject([{ status: 'expired' }]);
});

test('is not set back by a response that waited while the app was suspended', async () => {
    const phone = await startPhone();
    const resumeTime = Date.now() + DAY_MS;
    jest.spyOn(globalThis, 'fetch').mockImplementationOnce(async () => {
        const response = Response.json({ blocks: [] }, { headers: { date: new Date().toUTCString() } });
        setClockTime(resumeTime);

        return response;
    });

    await phone.runtime.callApi('listBlocks', {});

    expect(getServerTime()).toBeGreaterThan(resumeTime - DAY_MS / 2);
});
