import { Eta } from 'eta';
import type { Interaction, InteractionResults, Provider } from 'oidc-provider';
import { TEST_LOGINS } from '../testLogins.ts';
import { DEV_ASSURANCE_LEVEL } from './devClient.ts';

const templates = new Eta({ views: import.meta.dirname });

function renderSignInPage({ params }: Interaction): string {
    const logins = Object.values(TEST_LOGINS).filter(({ identity }) => identity.country === params.login_hint);

    return templates.render('signInPage', { logins, assuranceLevel: DEV_ASSURANCE_LEVEL });
}

/** A choice without accountId is the Cancel button. Choosing a person also consents to the requested scopes. */
async function createInteractionResult(
    provider: Provider,
    { params }: Interaction,
    choice: URLSearchParams
): Promise<InteractionResults> {
    const accountId = choice.get('accountId');

    if (accountId === null) {
        return { error: 'access_denied' };
    }

    const grant = new provider.Grant({ accountId, clientId: String(params.client_id) });
    grant.addOIDCScope(String(params.scope));

    return { login: { accountId, acr: choice.get('acr') ?? undefined }, consent: { grantId: await grant.save() } };
}

export function addSignInPage(provider: Provider): void {
    provider.use(async (context, next) => {
        if (!context.path.startsWith('/interaction/')) {
            await next();

            return;
        }

        const interaction = await provider.interactionDetails(context.req, context.res);

        if (context.method === 'POST') {
            const result = await createInteractionResult(provider, interaction, context.URL.searchParams);
            context.status = 303;
            context.redirect(await provider.interactionResult(context.req, context.res, result));
        } else {
            context.body = renderSignInPage(interaction);
        }
    });
}
