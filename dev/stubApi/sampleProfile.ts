import { randomUUID } from 'node:crypto';
import { EMPTY_RATING_SUMMARY, PRESETS, type Card, type Field, type PresetKey, type Profile } from '@ambocard/core';

const MEMBER_CREATED_AT = '2026-03-02T09:00:00.000Z';

export function buildField(overrides: Partial<Field> = {}): Field {
    return {
        id: randomUUID(),
        category: 'phone',
        label: 'Mobile',
        value: '+46701234567',
        version: 1,
        updatedAt: MEMBER_CREATED_AT,
        ...overrides,
    };
}

export const SAMPLE_FIELDS = {
    age: buildField({ category: 'age', label: '', value: '34', updatedAt: null }),
    phone: buildField(),
    email: buildField({ category: 'email', label: 'Work', value: 'alva@example.com' }),
};

export function buildCard(overrides: Partial<Card> = {}): Card {
    return {
        id: randomUUID(),
        name: 'Conference',
        purpose: 'business',
        durationDays: 30,
        fieldIds: [SAMPLE_FIELDS.email.id],
        preset: false,
        presetKey: null,
        version: 1,
        ...overrides,
    };
}

function buildPreset(presetKey: PresetKey, fields: Field[]): Card {
    const { categories, ...terms } = PRESETS[presetKey];

    return buildCard({ ...terms, preset: true, presetKey, fieldIds: fields.map((field) => field.id) });
}

export const SAMPLE_CARDS = {
    business: buildPreset('business', [SAMPLE_FIELDS.phone, SAMPLE_FIELDS.email]),
    social: buildPreset('social', [SAMPLE_FIELDS.phone]),
    dating: buildPreset('dating', [SAMPLE_FIELDS.age]),
};

export const SAMPLE_MEMBER = {
    id: randomUUID(),
    legalName: 'Alva Lindqvist',
    firstName: 'Alva',
    birthDate: '1992-05-13',
    country: 'SE',
    createdAt: MEMBER_CREATED_AT,
};

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
    return {
        member: SAMPLE_MEMBER,
        fields: Object.values(SAMPLE_FIELDS),
        cards: Object.values(SAMPLE_CARDS),
        criteria: { requiredCategories: [], minRating: null, minAge: null },
        ratingSummary: EMPTY_RATING_SUMMARY,
        ...overrides,
    };
}
