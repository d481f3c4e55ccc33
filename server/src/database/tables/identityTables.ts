import type { Generated } from 'kysely';
import type { GeneratedTimestamp } from './columnTypes.ts';

export interface IdentityTables {
    session: {
        id: Generated<string>;
        memberId: string;
        tokenHash: Buffer;
        deviceName: string;
        createdAt: GeneratedTimestamp;
        lastUsedAt: GeneratedTimestamp;
    };
}
