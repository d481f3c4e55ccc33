import type { ReportRow } from '../modules/suspension/queries.ts';

const DELETED_ACCOUNT = '(deleted account)';

/** Control and format characters can move a terminal's cursor, run its escape sequences, or reverse the text. */
function escapeForTerminal(text: string): string {
    return text.replace(
        /[\p{Cc}\p{Cf}\p{Zl}\p{Zp}]/gu,
        (character) => `\\u{${character.codePointAt(0)?.toString(16)}}`
    );
}

function formatReport(report: ReportRow): string {
    const state = report.suspendedAt === null ? 'not suspended' : `suspended since ${report.suspendedAt}`;
    const lines = [
        `Time:     ${report.createdAt}`,
        `Subject:  ${report.subjectId} (${state}, reports: ${report.subjectReportCount})`,
        `Name:     ${report.subjectName ?? DELETED_ACCOUNT}`,
        `Reporter: ${report.reporterName ?? DELETED_ACCOUNT}`,
        // The prefix keeps a reason from imitating the lines above.
        ...report.reason.split('\n').map((line) => `  > ${line}`),
    ];

    return lines.map(escapeForTerminal).join('\n');
}

export function formatReports(reports: ReportRow[]): string {
    return reports.length === 0 ? 'There are no reports.' : reports.map(formatReport).join('\n\n');
}
