import account from './account.json' with { type: 'json' };
import cards from './cards.json' with { type: 'json' };
import common from './common.json' with { type: 'json' };
import contacts from './contacts.json' with { type: 'json' };
import criteria from './criteria.json' with { type: 'json' };
import errors from './errors.json' with { type: 'json' };
import inputErrors from './inputErrors.json' with { type: 'json' };
import invites from './invites.json' with { type: 'json' };
import moderation from './moderation.json' with { type: 'json' };
import nearby from './nearby.json' with { type: 'json' };
import profile from './profile.json' with { type: 'json' };
import ratings from './ratings.json' with { type: 'json' };
import relations from './relations.json' with { type: 'json' };
import requests from './requests.json' with { type: 'json' };
import sync from './sync.json' with { type: 'json' };
import trust from './trust.json' with { type: 'json' };
import welcome from './welcome.json' with { type: 'json' };

export const en = {
    account,
    cards,
    common,
    contacts,
    criteria,
    errors,
    inputErrors,
    invites,
    moderation,
    nearby,
    profile,
    ratings,
    relations,
    requests,
    sync,
    trust,
    welcome,
};
