export function buildRating([reliability, honesty, communication, respect] = [4, 5, 3, 4]) {
    return { reliability, honesty, communication, respect };
}

export function putRating(rater, relationId, stars) {
    return rater.call('putRating', { params: { id: relationId }, body: buildRating(stars) });
}

export async function getRatingSummary(member) {
    return (await member.call('getProfile')).ratingSummary;
}

/** Returns `count` relations of `ratee` that have lasted 24 hours, each with a different requester. */
export async function createRateableRelations(api, ratee, count) {
    const relations = await Promise.all(
        Array.from({ length: count }, () => api.createActiveRelation({ recipient: ratee }))
    );
    await api.shiftTime({ hours: 24 });

    return relations;
}

/** Returns a member who has received one rating per item of `starLists`. */
export async function createRatedMember(api, starLists) {
    const ratee = await api.createMember();
    const relations = await createRateableRelations(api, ratee, starLists.length);

    for (const [index, { requester, relationId }] of relations.entries()) {
        await putRating(requester, relationId, starLists[index]);
    }

    return ratee;
}
