import { parseDecimal } from '../../../src/containers/forms/formValues.ts';

test.each([
    ['outer spaces', ' 30 ', 30],
    ['a decimal comma', '4,5', 4.5],
    ['digits from an Arabic keypad', '٤٫٥', 4.5],
    ['full-width digits', '３０', 30],
    ['direction marks', '\u206830\u2069', 30],
])('reads %s', (_description, text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
});

test.each(['', '1,000', '1.000', '1e2', '0x10', '-7', '3²', '2 weeks'])('refuses "%s"', (text) => {
    expect(parseDecimal(text)).toBeNaN();
});
