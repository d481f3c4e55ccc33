import { sql } from 'kysely';
import type { MemberTransaction, Transaction } from '../../database/transaction.ts';

export interface ReportRow {
    createdAt: string;
    reason: string;
    subjectId: string;
    suspendedAt: string | null;
    subjectReportCount: number;
    /** The names are null for a deleted account. */
    subjectName: string | null;
    reporterName: string | null;
}

/** Returns the newest reports first. */
export function listReports({ db }: Transaction, maxCount: number): Promise<ReportRow[]> {
    return db
        .selectFrom('report')
        .innerJoin('subject', 'subject.id', 'report.reportedSubjectId')
        .leftJoin('member as reported', 'reported.subjectId', 'subject.id')
        .leftJoin('member as reporter', 'reporter.id', 'report.reporterId')
        .select([
            'report.createdAt',
            'report.reason',
            'subject.id as subjectId',
            'subject.suspendedAt',
            sql<number>`count(*) over (partition by subject.id)`.as('subjectReportCount'),
            'reported.legalName as subjectName',
            'reporter.legalName as reporterName',
        ])
        .orderBy('report.createdAt', 'desc')
        .limit(maxCount)
        .execute();
}

/** Returns false when no subject has `subjectId`. */
export async function updateSuspension(
    { db }: Transaction,
    subjectId: string,
    suspendedAt: Date | null
): Promise<boolean> {
    const result = await db.updateTable('subject').set({ suspendedAt }).where('id', '=', subjectId).executeTakeFirst();

    return result.numUpdatedRows === 1n;
}

export async function deleteOwnSessions({ db, memberId }: MemberTransaction): Promise<void> {
    await db.deleteFrom('session').where('memberId', '=', memberId).execute();
}

export async function revokeOwnCodes({ db, memberId }: MemberTransaction): Promise<void> {
    await db.updateTable('invite').set({ isRevoked: true }).where('memberId', '=', memberId).execute();
    await db.updateTable('trustShare').set({ isRevoked: true }).where('memberId', '=', memberId).execute();
}
