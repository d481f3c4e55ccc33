import {
    getCounterpartSide,
    getOffer,
    getOwnSide,
    getRelationExpiry,
    getResponderSide,
    isOpen,
    listRelations,
} from './relationState.ts';
import {
    findRating,
    findVisibilityPeriod,
    getRatingSummary,
    hasBlocked,
    hasCategory,
    isMinor,
    isOldEnough,
    isPairBlocked,
    listIds,
    meetsAgeAndRating,
    TIME_STEP_MS,
} from './state.ts';

const CONTACT_CATEGORIES = ['phone', 'email', 'address', 'social'];

/** Returns the whole time steps from `now` to `time`, in which the model's clock and the server's agree. */
export function countTimeSteps(time, now) {
    return Number.isFinite(time) ? Math.floor((time - now) / TIME_STEP_MS + 0.5) : null;
}

export function mapById(items, getValue) {
    return Object.fromEntries(items.map((item) => [item.id, getValue(item)]));
}

export function describeFields(fields) {
    return mapById(fields, ({ category, value, version }) => ({ category, value, version }));
}

function listGrantedFields(relation, viewer) {
    return relation.status === 'active' ? getCounterpartSide(relation, viewer).card.fields : [];
}

function getParty(member, viewer) {
    return member === viewer ? 'self' : 'counterpart';
}

function getPurpose({ requester, recipient }) {
    return [requester, recipient].every(({ card }) => !card || card.purpose === 'business') ? 'business' : 'personal';
}

function getExpectedCounterpart(model, relation, viewer) {
    const { member } = getCounterpartSide(relation, viewer);
    const { person, isDeleted } = member;
    const isLegalNameVisible = relation.recipient.member === viewer || relation.acceptedAt !== null;

    return {
        firstName: isDeleted ? null : person.givenName,
        legalName: isDeleted || !isLegalNameVisible ? null : `${person.givenName} ${person.familyName}`,
        hasContactKey: relation.acceptedAt !== null,
        ageBand: isDeleted ? null : person.ageBand,
        ratingSummary: getRatingSummary(model, member),
        meetsMinAge: relation.status !== 'pending' || isOldEnough(viewer, member),
        isDeleted,
        isBlocked: hasBlocked(model, viewer, member),
    };
}

function getExpectedRelation(model, relation, viewer) {
    const own = getOwnSide(relation, viewer);
    const counterpart = getCounterpartSide(relation, viewer);
    const isPending = relation.status === 'pending';

    return {
        status: relation.status,
        direction: own === relation.requester ? 'outgoing' : 'incoming',
        purpose: isOpen(relation) ? getPurpose(relation) : null,
        counterpart: getExpectedCounterpart(model, relation, viewer),
        fields: describeFields(listGrantedFields(relation, viewer)),
        termsVersion: relation.termsVersion,
        responder: isPending ? getParty(getResponderSide(relation).member, viewer) : null,
        requestedCategories: relation.requestedCategories.toSorted(),
        counterpartOffer: isPending && counterpart.card ? getOffer(counterpart.card) : null,
        ownCardId: isOpen(relation) && own.card ? own.card.id : null,
        ownAgreedCategories: own.agreedCategories.toSorted(),
        lapsesAt: countTimeSteps(relation.lapsesAt, model.now),
        acceptedAt: countTimeSteps(relation.acceptedAt, model.now),
        expiresAt: countTimeSteps(getRelationExpiry(relation), model.now),
        requesterExpiresAt: countTimeSteps(relation.requester.expiresAt, model.now),
        recipientExpiresAt: countTimeSteps(relation.recipient.expiresAt, model.now),
        endedAt: countTimeSteps(relation.endedAt, model.now),
        endedBy: relation.endedBy && getParty(relation.endedBy, viewer),
        note: own.note,
        contactSyncEnabled: own.contactSyncEnabled,
        ownRating: findRating(model, viewer, counterpart.member)?.stars ?? null,
    };
}

export function getExpectedRelations(model, viewer) {
    return mapById(listRelations(model, viewer), (relation) => getExpectedRelation(model, relation, viewer));
}

export function getExpectedFieldIds(model, viewer) {
    const grantedFields = listRelations(model, viewer).flatMap((relation) => listGrantedFields(relation, viewer));

    return listIds([...viewer.fields, ...grantedFields]).sort();
}

export function describeProfile({ fields, cards, criteria, ratingSummary }) {
    return {
        fields: describeFields(fields),
        cards: mapById(cards, ({ fieldIds, purpose, durationDays, version, preset }) => ({
            fieldIds: fieldIds.toSorted(),
            purpose,
            durationDays,
            version,
            preset,
        })),
        criteria: { ...criteria, requiredCategories: criteria.requiredCategories.toSorted() },
        ratingCount: ratingSummary.ratingCount,
        average: ratingSummary.average,
    };
}

export function getExpectedProfile(model, member) {
    const cards = member.cards.map((card) => ({ ...card, fieldIds: listIds(card.fields) }));

    return describeProfile({ ...member, cards, ratingSummary: getRatingSummary(model, member) });
}

function meetsNearbyCriteria(model, owner, candidate) {
    const categories = owner.criteria.requiredCategories.filter((category) => CONTACT_CATEGORIES.includes(category));

    return (
        meetsAgeAndRating(model, owner, candidate) &&
        categories.every((category) => candidate.cards.some((card) => hasCategory(card, category)))
    );
}

/** Returns the first names in the viewer's list, or the error code. Every condition is symmetric. */
export function getExpectedNearby(model, viewer) {
    const getOffsetMeters = (member) => findVisibilityPeriod(model, member)?.position?.offsetMeters;

    if (getOffsetMeters(viewer) === undefined) {
        return 'nearby_not_visible';
    }

    return model.members
        .filter((member) => member !== viewer && Math.abs(getOffsetMeters(member) - getOffsetMeters(viewer)) <= 100)
        .filter((member) => isMinor(member.person) === isMinor(viewer.person) && !isPairBlocked(model, member, viewer))
        .filter((member) => meetsNearbyCriteria(model, viewer, member) && meetsNearbyCriteria(model, member, viewer))
        .map((member) => member.person.givenName)
        .sort();
}
