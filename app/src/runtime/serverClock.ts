import type { KeyValueStorage } from '../services/keyValueStorage/keyValueStorage.ts';
import { createLogger } from './logger.ts';

const OFFSET_KEY = 'clock/offsetMs';
/** A Date header has whole seconds, and the clocks of two server processes differ a little. */
const TOLERANCE_MS = 5_000;

const log = createLogger('clock');

/** The server's clock minus the phone's. */
let offsetMs = 0;

/** Returns the server's time in epoch milliseconds. Compare API timestamps with this, never with `Date.now()`. */
export function getServerTime(): number {
    return Date.now() + offsetMs;
}

export function getServerDate(): Date {
    return new Date(getServerTime());
}

export function toPhoneTime(serverTime: number): number {
    return serverTime - offsetMs;
}

/** Restores the last measured offset, for a launch without a connection. */
export async function loadClockOffset(storage: KeyValueStorage): Promise<void> {
    const entries = await storage.getItems([OFFSET_KEY]);

    offsetMs = Number(entries.get(OFFSET_KEY) ?? 0);
}

/**
 * The server wrote `dateHeader` between `requestTime` and now, both on the phone's clock. The offset moves only as far
 * as those bounds require, so a response that waited in a suspended app does not set the time back.
 */
export function updateClockOffset(storage: KeyValueStorage, dateHeader: string, requestTime: number): void {
    const headerTime = Date.parse(dateHeader);
    const boundedOffsetMs = Math.min(Math.max(offsetMs, headerTime - Date.now()), headerTime - requestTime);

    if (Math.abs(boundedOffsetMs - offsetMs) > TOLERANCE_MS) {
        offsetMs = boundedOffsetMs;
        storage.setItems([[OFFSET_KEY, String(offsetMs)]]).catch(() => log('Storing offsetMs=%d failed', offsetMs));
    }
}
