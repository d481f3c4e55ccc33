import { z } from 'zod';
import { AGE_BANDS } from '../rules/age.ts';
import { FIELD_CATEGORIES, sortCategories } from '../rules/categories.ts';
import { countCodePoints, isStorableText, normalizeMultilineText, normalizeSingleLineText } from '../rules/text.ts';
import type { InputErrorCode } from './inputErrors.ts';

/** Lower case, as PostgreSQL returns it, so that IDs can be compared as strings. */
export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const idListSchema = z.array(idSchema).overwrite((ids) => [...new Set(ids)]);

/** A code as typed or pasted. A malformed code gets the same response as an unknown one. */
export const codeParamsSchema = z.object({ code: z.string() });

export const timestampSchema = z.iso.datetime({ offset: true });
export const versionSchema = z.int32().min(0);
export const countrySchema = z.string().regex(/^[A-Z]{2}$/);
export const ageBandSchema = z.enum(AGE_BANDS.map((ageBand) => ageBand.name));
export const categorySchema = z.enum(FIELD_CATEGORIES);
export const categoryListSchema = z.array(categorySchema).overwrite(sortCategories);
export const purposeSchema = z.enum(['personal', 'business']);

export type Purpose = z.infer<typeof purposeSchema>;

interface TextOptions {
    maxLength: number;
    tooLongCode: InputErrorCode;
    isMultiline?: boolean;
}

/** Returns a schema that normalizes typed text, then validates it. */
export function createTextSchema({ maxLength, tooLongCode, isMultiline = false }: TextOptions): z.ZodString {
    return z
        .string()
        .refine(isStorableText, { error: 'text_invalid', abort: true })
        .overwrite(isMultiline ? normalizeMultilineText : normalizeSingleLineText)
        .refine((text) => countCodePoints(text) <= maxLength, tooLongCode);
}
