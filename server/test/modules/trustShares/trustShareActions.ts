export const UNKNOWN_TRUST_CODE = '00000000';

export function createTrustShare(member, body) {
    return member.call('createTrustShare', { body: { durationHours: 24, ...body } });
}

export function revokeTrustShare(member, { id }) {
    return member.call('revokeTrustShare', { params: { id } });
}

/** Returns a revoked, an expired and a malformed code. */
export async function createUnavailableTrustCodes(api) {
    const member = await api.createMember();
    const expiredShare = await createTrustShare(member);
    await api.shiftTime({ hours: 24 });

    const revokedShare = await createTrustShare(member);
    await revokeTrustShare(member, revokedShare);

    return { revoked: revokedShare.code, expired: expiredShare.code, malformed: 'not-a-code!' };
}

/** Returns all that a client can observe of a response, apart from its time. */
export async function getObservableResponse(server, url) {
    const { statusCode, headers, body } = await server.inject({ url });

    return { statusCode, headers: { ...headers, date: undefined }, body };
}
