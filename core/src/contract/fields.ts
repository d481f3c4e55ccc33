import { z } from 'zod';
import { normalizeFieldValue } from '../rules/fieldValues/fieldValue.ts';
import { MAX_LENGTHS } from './limits.ts';
import {
    categorySchema,
    createTextSchema,
    idListSchema,
    idParamsSchema,
    idSchema,
    timestampSchema,
    versionSchema,
} from './primitives.ts';
import type { RouteTable } from './routeDefinition.ts';

export const fieldSchema = z.object({
    id: idSchema,
    category: categorySchema,
    /** Empty when the member gave none; the app then shows the category name. */
    label: z.string(),
    value: z.string(),
    version: versionSchema,
    /** Null for the age field, whose update time would reveal the birthday. */
    updatedAt: timestampSchema.nullable(),
});

const rawFieldInputSchema = z.object({
    category: categorySchema,
    label: createTextSchema({ maxLength: MAX_LENGTHS.label, tooLongCode: 'label_too_long' }),
    value: z.string(),
});

export type Field = z.infer<typeof fieldSchema>;
export type FieldInput = z.infer<typeof rawFieldInputSchema>;

/** Returns the schema of the field form. A phone number without a country code uses `country`. */
export function createFieldInputSchema(country: string): z.ZodType<FieldInput, FieldInput> {
    return rawFieldInputSchema.transform((input, context) => {
        const result = normalizeFieldValue(input.category, input.value, country);

        if ('errorCode' in result) {
            context.addIssue({ code: 'custom', path: ['value'], message: result.errorCode });

            return z.NEVER;
        }

        return { ...input, value: result.value };
    });
}

/** Accepts a comma-separated query parameter, a repeated one, or both. */
const idQuerySchema = z
    .union([z.string(), z.array(z.string())])
    .transform((parameter) => [parameter].flat().join(',').split(',').filter(Boolean))
    .pipe(idListSchema);

export const fieldRoutes = {
    putField: {
        method: 'PUT',
        path: '/v1/fields/:id',
        summary: 'Create a field, or edit it when baseVersion is given',
        params: idParamsSchema,
        body: rawFieldInputSchema.extend({ baseVersion: versionSchema.optional() }),
        response: fieldSchema,
    },
    deleteField: {
        method: 'DELETE',
        path: '/v1/fields/:id',
        summary: 'Delete a field and remove it from every card',
        isRateLimitExempt: true,
        params: idParamsSchema,
        query: z.object({ endRelationIds: idQuerySchema.optional() }),
    },
} as const satisfies RouteTable;
