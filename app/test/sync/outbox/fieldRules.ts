import { StubApiError, upsertRecord } from '@ambocard/dev/stubApi/stubAccount.ts';
import { buildField } from '../../support/factories.ts';

/** Gives the stub the real server's rules for fields: idempotency keys and version checks. */
export function installFieldRules({ stub }) {
    const committedKeys = new Set();
    /** Each accepted write, with the value that it replaced. */
    const history = [];
    const findStoredField = (fieldId) => stub.account.profile.fields.find(({ id }) => id === fieldId);

    function writeField(id, value, label = findStoredField(id).label) {
        const previous = findStoredField(id);
        const field = buildField({ id, label, value, category: 'custom', version: (previous?.version ?? 0) + 1 });

        history.push({ value, replacedValue: previous?.value });
        stub.account.profile = { ...stub.account.profile, fields: upsertRecord(stub.account.profile.fields, field) };
    }

    stub.setResponse('putField', ({ params, body, idempotencyKey }) => {
        if (!committedKeys.has(idempotencyKey)) {
            if (findStoredField(params.id)?.version !== body.baseVersion) {
                throw new StubApiError('version_conflict');
            }

            committedKeys.add(idempotencyKey);
            writeField(params.id, body.value, body.label);
        }

        return findStoredField(params.id);
    });

    return { history, writeField };
}
