import type { IdentityTables } from './identityTables.ts';
import type { MemberTables } from './memberTables.ts';
import type { NotificationTables } from './notificationTables.ts';
import type { RelationTables } from './relationTables.ts';
import type { ReputationTables } from './reputationTables.ts';

export type Tables = IdentityTables & MemberTables & NotificationTables & RelationTables & ReputationTables;
