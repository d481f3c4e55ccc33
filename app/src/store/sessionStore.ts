import { createStore, type StoreApi } from 'zustand/vanilla';

export interface SignInState {
    /** `unavailable` means that the token is unreadable, or that the profile is neither cached nor reachable. */
    status: 'loading' | 'unavailable' | 'signedOut' | 'signedIn';
    /** The member has verified since the app was launched. */
    isNewSignIn: boolean;
    /** The server ended the last session, not the member. */
    hasExpired: boolean;
}

export function createSessionStore(): StoreApi<SignInState> {
    return createStore<SignInState>(() => ({ status: 'loading', isNewSignIn: false, hasExpired: false }));
}
