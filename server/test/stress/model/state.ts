// The model restates the product rules on plain objects. It imports no rule from core or the server, so that a
// mistake there cannot be repeated here.

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** Every time shift and deadline is a multiple of this, so the real seconds that a sequence takes decide nothing. */
export const TIME_STEP_MS = 5 * MINUTE_MS;

export function createModel() {
    return {
        now: 0,
        members: [],
        invites: [],
        visibilityPeriods: [],
        relations: [],
        // A rating or block names a person instead of a member, because it outlives the account.
        ratings: [],
        blocks: [],
        fieldValues: [],
        tokens: [],
        acknowledgedWrites: [],
        errorBodies: [],
    };
}

/** `profile` supplies the IDs that the server chose for the age field and the presets. */
export function createModelMember(person, client, profile) {
    const ageField = { id: profile.fields[0].id, category: 'age', value: String(person.age), version: 1 };
    const presets = [
        { purpose: 'business', durationDays: null, fields: [] },
        { purpose: 'personal', durationDays: 7, fields: [] },
        ...(isMinor(person) ? [] : [{ purpose: 'personal', durationDays: 7, fields: [ageField] }]),
    ];

    return {
        person,
        client,
        fields: [ageField],
        cards: presets.map((preset, index) => ({ ...preset, id: profile.cards[index].id, version: 1, preset: true })),
        criteria: { requiredCategories: [], minRating: null, minAge: null },
        isDeleted: false,
        cachedRelations: {},
        verifiedViews: {},
    };
}

export function isMinor(person) {
    return person.age < 18;
}

export function listIds(items) {
    return items.map((item) => item.id);
}

export function hasCategory(card, category) {
    return card.fields.some((field) => field.category === category);
}

export function coversCategories(card, categories) {
    return categories.every((category) => hasCategory(card, category));
}

export function hasBlocked(model, blocker, member) {
    return model.blocks.some((block) => block.blocker === blocker && block.person === member.person);
}

export function isPairBlocked(model, first, second) {
    return hasBlocked(model, first, second) || hasBlocked(model, second, first);
}

export function findRating(model, rater, ratee) {
    return model.ratings.find((rating) => rating.rater === rater && rating.person === ratee.person);
}

export function getRatingSummary(model, member) {
    const ratings = model.ratings.filter((rating) => rating.person === member.person && !member.isDeleted);
    const stars = ratings.flatMap((rating) => Object.values(rating.stars));
    const starSum = stars.reduce((sum, value) => sum + value, 0);

    return {
        ratingCount: ratings.length,
        average: ratings.length === 0 ? null : Math.floor((starSum * 10) / stars.length + 0.5) / 10,
    };
}

export function isOldEnough(owner, candidate) {
    return candidate.person.age >= (owner.criteria.minAge ?? 0);
}

export function meetsAgeAndRating(model, owner, candidate) {
    const { minRating } = owner.criteria;
    const { ratingCount, average } = getRatingSummary(model, candidate);

    return isOldEnough(owner, candidate) && (minRating === null || (ratingCount >= 3 && average >= minRating));
}

/** Applies to an invite and to a visibility period. */
export function isLive(model, { owner, isClosed, expiresAt }) {
    return !owner.isDeleted && !isClosed && model.now < expiresAt;
}

export function findVisibilityPeriod(model, member) {
    return model.visibilityPeriods.find((period) => period.owner === member && isLive(model, period));
}
