import { searchRelations } from '../../src/selectors/relationSearch.ts';
import { buildCounterpart, buildField, buildRelation } from '../support/factories.ts';

const RELATION = buildRelation({
    counterpart: buildCounterpart({ legalName: 'Åsa Sørensen' }),
    note: 'Met at Café Oskar',
    fields: [buildField({ value: '+46701740605' }), buildField({ category: 'email', value: 'asa@bikes.example' })],
});

test.each(['asa', 'ÅSA', 'A\u030asa', 'sorensen  asa ', 'cafe', 'bikes.example', '070-174 06', '+46 70 174', ''])(
    'finds the relation by "%s"',
    (query) => {
        expect(searchRelations([RELATION], query)).toEqual([RELATION]);
    }
);

test.each(['erik', 'asa berg', '070-175', '.*', '000'])('finds nothing for "%s"', (query) => {
    expect(searchRelations([RELATION], query)).toEqual([]);
});
