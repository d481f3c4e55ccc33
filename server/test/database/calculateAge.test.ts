import { calculateAge } from '@ambocard/core';
import { expect, test } from 'vitest';
import { setUpTestApi } from '../support/testApi.ts';

const api = setUpTestApi();

test.each(['2008-02-29', '2008-03-01', '2009-02-28', '2009-01-01', '2009-12-31'])(
    'calculate_age equals calculateAge at every hour of two years for the birth date %s',
    async (birthDate) => {
        const rows = await api.queryAsOwner(
            `select time, calculate_age($1, time) as age
            from generate_series(timestamptz '2027-01-01Z', '2029-01-01Z', '1 hour') time`,
            [birthDate]
        );

        expect(rows.map((row) => row.age)).toEqual(rows.map((row) => calculateAge(birthDate, row.time)));
    }
);
