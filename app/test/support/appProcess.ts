import type { Services } from '../../src/services/services.ts';

/**
 * Simulates one run of the app on the phone that `phoneServices` stand for. The copy gets a runtime of its own, and
 * after `kill` it reaches neither the network nor the storage.
 */
export function createAppProcess<PhoneServices extends Services>(phoneServices: PhoneServices) {
    const { keyValueStorage } = phoneServices;
    let isKilled = false;

    function guardCall<Result>(call: () => Promise<Result>) {
        return isKilled ? Promise.reject(new Error('The app process was killed')) : call();
    }

    const services: PhoneServices = {
        ...phoneServices,
        fetch: (url, init) => guardCall(() => phoneServices.fetch(url, init)),
        keyValueStorage: {
            ...keyValueStorage,
            setItems: (entries) => guardCall(() => keyValueStorage.setItems(entries)),
            removeItems: (keys) => guardCall(() => keyValueStorage.removeItems(keys)),
        },
    };

    return {
        services,
        kill() {
            isKilled = true;
        },
    };
}
