import type { CardSelection, Relation } from '@ambocard/core';
import { selectCard } from '@ambocard/dev/server/seed/relations.ts';
import type { ApiCaller, SeedPerson } from '@ambocard/dev/server/seed/seedMember.ts';
import { signInToApi } from '../support/api.ts';
import type { Step } from './scene.ts';

interface CounterpartSession {
    call: ApiCaller;
    relation: Relation;
    businessCard: CardSelection;
}

/** Signs `person` in, and finds their first relation that has `status`. */
async function signInAsCounterpart(person: SeedPerson, status: Relation['status']): Promise<CounterpartSession> {
    const call = await signInToApi(person.identity);
    const { cards } = await call('getProfile', {});
    const { versions } = await call('getRelationVersions', {});
    const { relations } = await call('getRelationBatch', { body: { relationIds: Object.keys(versions) } });
    const relation = relations.find((candidate) => candidate.status === status);

    if (!relation) {
        throw new Error(`The member with subject=${person.identity.subject} has no relation with status=${status}`);
    }

    return { call, relation, businessCard: selectCard({ call, cards }, 'Business') };
}

export function receiveCounterOffer(person: SeedPerson): Step {
    return async () => {
        const { call, relation, businessCard } = await signInAsCounterpart(person, 'pending');
        const body = { ...businessCard, termsVersion: relation.termsVersion };

        await call('sendCounterOffer', { params: { id: relation.id }, body });
    };
}

export function receiveExtensionOffer(person: SeedPerson): Step {
    return async () => {
        const { call, relation, businessCard } = await signInAsCounterpart(person, 'active');

        await call('changeRelationCard', { params: { id: relation.id }, body: businessCard });
    };
}
