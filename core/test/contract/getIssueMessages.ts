import type { z } from 'zod';

export function getIssueMessages(schema: z.ZodType, input: unknown): string[] {
    return schema.safeParse(input).error?.issues.map((issue) => issue.message) ?? [];
}
