import type { RouteName } from '@ambocard/core';
import type { StubApi } from '@ambocard/dev/stubApi/stubApi.ts';
import { waitFor } from '@testing-library/react-native';

/** Resolves to the first request that the stub API receives for `routeName`. */
export async function waitForRequest({ stub }: { stub: StubApi }, routeName: RouteName) {
    await waitFor(() => expect(stub.getRequests(routeName)).not.toHaveLength(0));

    return stub.getRequests(routeName)[0];
}
