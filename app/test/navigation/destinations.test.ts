import { randomUUID } from 'node:crypto';
import { getLinkDestination, getNotificationDestination } from '../../src/navigation/destinations.ts';

test.each([
    'https://ambocard.example/i/ABCD1234EFGH',
    'https://ambocard.example/i/abcd-1234-efgh/?source=chat#top',
    'ambocard://i/ABCD1234EFGH',
    'ambocard:///i/ABCD1234EFGH',
])('routes %s to a request with the invite code', (url) => {
    expect(getLinkDestination(url)).toEqual({
        name: 'SendRequest',
        params: { target: { inviteCode: 'ABCD1234EFGH' } },
    });
});

test.each(['https://ambocard.example/t/7KQ4M2XD', 'ambocard://t/7kq4-m2xd'])(
    'routes %s to the trust summary',
    (url) => {
        expect(getLinkDestination(url)).toEqual({ name: 'TrustViewer', params: { code: '7KQ4M2XD' } });
    }
);

test.each([
    'https://ambocard.example/rating-request?label=Bl%C3%A5+cykel',
    'ambocard://rating-request?label=Bl%C3%A5%20cykel',
])('routes %s to a trust share with the decoded label', (url) => {
    expect(getLinkDestination(url)).toEqual({ name: 'ShareTrustSummary', params: { recipientLabel: 'Blå cykel' } });
});

test.each([
    'ambocard://verified?code=/i/ABCD1234EFGH',
    'https://ambocard.example/privacy',
    'https://ambocard.example/i/',
    'text',
])('ignores %s', (url) => {
    expect(getLinkDestination(url)).toBeNull();
});

test.each(['request', 'acceptance'])('routes a notification of kind %s to its relation', (kind) => {
    const relationId = randomUUID();

    expect(getNotificationDestination({ kind, relationId })).toEqual({
        name: 'RelationDetail',
        params: { relationId },
    });
});

test.each([{ kind: 'refresh' }, { kind: 'request' }, null])('ignores the notification data %j', (data) => {
    expect(getNotificationDestination(data)).toBeNull();
});
