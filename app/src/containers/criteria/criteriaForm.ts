import { ADULT_AGE, categorySchema, type Criteria, criteriaSchema } from '@ambocard/core';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { formatAverage } from '../../formatting/members.ts';
import { parseDecimal } from '../forms/formValues.ts';

const SUGGESTED_MIN_RATING = 4;

export const criteriaFormSchema = z
    .object({
        requiredCategories: z.array(categorySchema),
        hasMinRating: z.boolean(),
        minRating: z.string(),
        hasMinAge: z.boolean(),
        minAge: z.string(),
    })
    .transform((values) => ({
        requiredCategories: values.requiredCategories,
        minRating: values.hasMinRating ? parseDecimal(values.minRating) : null,
        minAge: values.hasMinAge ? parseDecimal(values.minAge) : null,
    }))
    .pipe(criteriaSchema);

type CriteriaFormValues = z.input<typeof criteriaFormSchema>;

export type CriteriaFormControl = Control<CriteriaFormValues, unknown, Criteria>;

export function getCriteriaFormValues({ requiredCategories, minRating, minAge }: Criteria): CriteriaFormValues {
    return {
        requiredCategories,
        hasMinRating: minRating !== null,
        minRating: formatAverage(minRating ?? SUGGESTED_MIN_RATING),
        hasMinAge: minAge !== null,
        minAge: String(minAge ?? ADULT_AGE),
    };
}
