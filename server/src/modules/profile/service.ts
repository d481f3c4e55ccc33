import { randomUUID } from 'node:crypto';
import { calculateAge, getPresetKeys, PRESETS, type Criteria, type Profile } from '@ambocard/core';
import type { MemberTransaction } from '../../database/transaction.ts';
import { insertCard, replaceCardFields } from '../cards/queries.ts';
import { listCards } from '../cards/service.ts';
import { updateCriteria } from '../members/queries.ts';
import { getOwnMember } from '../members/service.ts';
import { enqueueChangeNotification } from '../notifications/enqueue.ts';
import { insertField, listOwnFields } from './queries.ts';

function pickCriteria({ requiredCategories, minRating, minAge }: Criteria): Criteria {
    return { requiredCategories, minRating, minAge };
}

export async function getProfile(transaction: MemberTransaction): Promise<Profile> {
    const [member, fields, cards] = await Promise.all([
        getOwnMember(transaction),
        listOwnFields(transaction),
        listCards(transaction),
    ]);
    const { id, legalName, firstName, birthDate, country, createdAt } = member;
    const age = String(calculateAge(birthDate, transaction.now));

    return {
        member: { id, legalName, firstName, birthDate, country, createdAt },
        fields: fields.map((field) => (field.category === 'age' ? { ...field, value: age } : field)),
        cards,
        criteria: pickCriteria(member),
        ratingSummary: member.ratingSummary,
    };
}

/** Gives a new member the preset cards and the age field, whose value is derived at read time. */
export async function createInitialProfile(transaction: MemberTransaction, age: number): Promise<void> {
    const ageFieldId = randomUUID();
    await insertField(transaction, { id: ageFieldId, category: 'age', label: '', value: '', updatedAt: null });

    for (const presetKey of getPresetKeys(age)) {
        const { name, purpose, durationDays, categories } = PRESETS[presetKey];
        const id = randomUUID();
        await insertCard(transaction, { id, name, purpose, durationDays, presetKey });

        if (categories.includes('age')) {
            await replaceCardFields(transaction, id, [ageFieldId]);
        }
    }
}

export async function getCriteria(transaction: MemberTransaction): Promise<Criteria> {
    return pickCriteria(await getOwnMember(transaction));
}

export async function saveCriteria(transaction: MemberTransaction, criteria: Criteria): Promise<void> {
    await updateCriteria(transaction, criteria);
    await enqueueChangeNotification(transaction);
}
