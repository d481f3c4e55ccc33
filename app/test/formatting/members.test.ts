import { formatCounterpartNames, formatMemberName, getInitials } from '../../src/formatting/members.ts';

test.each([
    [{ firstName: 'Erik', legalName: 'Erik Berg' }, 'Erik Berg'],
    [{ firstName: 'Erik', legalName: null }, 'Erik'],
    [{ firstName: null, legalName: null }, 'Verified member'],
    [{ firstName: null, legalName: null, isDeleted: true }, 'Deleted member'],
])('formats the name of %j as "%s"', (member, expected) => {
    expect(formatMemberName(member)).toBe(expected);
});

test.each([
    ['Anna Maria af Ekenstam', 'AE'],
    ['Sukarno', 'S'],
    ['𠮷田 花子', '𠮷花'],
])('abbreviates %s to %s', (name, expected) => {
    expect(getInitials(name)).toBe(expected);
});

test('counts the names after the fifth', () => {
    const relations = [...'ABCDEFG'].map((firstName) => ({ counterpart: { firstName } }));

    expect(formatCounterpartNames(relations)).toBe('A, B, C, D, E and 2 more');
});
