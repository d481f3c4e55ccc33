import { LIMITS, type Relation } from '@ambocard/core';
import type { ApiClient } from '../api/apiClient.ts';
import type { Cache, CacheState } from './cache.ts';

type Relations = CacheState['relations'];

function listOutdatedIds(relations: Relations, versions: Record<string, string>): string[] {
    return Object.keys(versions).filter((id) => relations.get(id)?.version !== versions[id]);
}

/**
 * Returns a function that downloads the relations whose version differs from the cached one.
 *
 * Versions are unordered, so a response cannot tell whether it is older than the cache. A relation is therefore
 * replaced or removed only if no confirmed write has changed it since the request started.
 */
export function createRelationRefresh(api: ApiClient, cache: Cache): () => Promise<void> {
    let lastMatch: { etag: string | null; relations: Relations } | null = null;

    async function downloadBatch(relationIds: string[]): Promise<void> {
        const before = cache.getState().relations;
        const batch = await api.callApi('getRelationBatch', { body: { relationIds } });
        const relations = new Map(cache.getState().relations);

        batch.relations
            .filter(({ id }) => relations.get(id) === before.get(id))
            .forEach((relation) => relations.set(relation.id, relation));
        await cache.updateState({ relations });
    }

    return async () => {
        const before = cache.getState().relations;
        const versionMap = await api.fetchVersionMap(lastMatch?.relations === before ? lastMatch.etag : null);

        if (versionMap === null) {
            return;
        }

        const { versions, etag } = versionMap;
        const outdatedIds = listOutdatedIds(cache.getState().relations, versions);

        for (let index = 0; index < outdatedIds.length; index += LIMITS.relationsPerBatch) {
            await downloadBatch(outdatedIds.slice(index, index + LIMITS.relationsPerBatch));
        }

        const isRetained = ([id, relation]: [string, Relation]): boolean =>
            id in versions || relation !== before.get(id);
        const retainedRelations = new Map([...cache.getState().relations].filter(isRetained));
        await cache.updateState({ relations: retainedRelations, hasLoadedRelations: true });

        const { relations } = cache.getState();
        lastMatch = listOutdatedIds(relations, versions).length === 0 ? { etag, relations } : null;
    };
}
