import { test } from 'vitest';
import { hashToken } from '../../../src/http/tokens.ts';
import { acceptRequest } from '../../../src/modules/relations/answerService.ts';
import { expectProblem } from '../../support/apiClient.ts';
import { setUpTestApi } from '../../support/testApi.ts';
import { selectCard } from '../../support/testMember.ts';

const api = setUpTestApi();

test('an acceptance that began before the lapse fails when the offered card is edited after it', async () => {
    const { requester, recipient, requesterCard, recipientCard, relation } = await api.createPendingRelation();
    const answer = { ...selectCard(recipientCard), termsVersion: relation.termsVersion };

    const acceptance = api.server.database.runSessionTransaction(hashToken(recipient.token), async (transaction) => {
        const lapsesAt = new Date(transaction.now.getTime() + 1);
        await api.queryAsOwner('update relation set lapses_at = $2 where id = $1', [relation.id, lapsesAt]);
        const address = await requester.createField('address');
        await requester.editCard(requesterCard, { fieldIds: [address.id] });

        await acceptRequest(transaction, relation.id, answer);
    });

    await expectProblem(acceptance, 'relation_not_pending');
});
