/* eslint-disable @typescript-eslint/require-await -- The Adapter interface is asynchronous. */
import type { Adapter, AdapterPayload } from 'oidc-provider';

/** Stores one kind of record. The library's default does the same, and prints a warning that is meant for production. */
export function createMemoryAdapter(): Adapter {
    const payloads = new Map<string, AdapterPayload>();

    return {
        find: async (id) => payloads.get(id),
        findByUid: async (uid) => payloads.values().find((payload) => payload.uid === uid),
        findByUserCode: async (userCode) => payloads.values().find((payload) => payload.userCode === userCode),
        async upsert(id, payload) {
            payloads.set(id, payload);
        },
        async consume(id) {
            payloads.set(id, { ...payloads.get(id), consumed: true });
        },
        async destroy(id) {
            payloads.delete(id);
        },
        async revokeByGrantId(grantId) {
            for (const [id, payload] of payloads) {
                if (payload.grantId === grantId) {
                    payloads.delete(id);
                }
            }
        },
    };
}
