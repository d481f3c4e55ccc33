import { LIMITS, type RefreshScope } from '@ambocard/core';

/** Several per session, because a phone that changes networks leaves its previous connection open. */
export const MAX_STREAMS_PER_MEMBER = LIMITS.sessionsPerMember * 5;

export interface SessionKey {
    memberId: string;
    sessionId: string;
}

export interface EventStream extends SessionKey {
    sendRefresh: (scope: RefreshScope) => void;
    close: () => void;
}

/** The event streams that are open in this process. Whoever adds a stream removes it when it closes. */
export class EventStreams {
    readonly #streamsByMemberId = new Map<string, EventStream[]>();

    get isEmpty(): boolean {
        return this.#streamsByMemberId.size === 0;
    }

    /** At the limit, the member's oldest stream is closed, since it is the most likely to be dead. */
    addStream(stream: EventStream): void {
        const streams = [...this.#listStreams(stream.memberId), stream];
        this.#streamsByMemberId.set(stream.memberId, streams);

        if (streams.length > MAX_STREAMS_PER_MEMBER) {
            streams[0]?.close();
        }
    }

    removeStream(stream: EventStream): void {
        const streams = this.#listStreams(stream.memberId).filter((candidate) => candidate !== stream);

        if (streams.length === 0) {
            this.#streamsByMemberId.delete(stream.memberId);
        } else {
            this.#streamsByMemberId.set(stream.memberId, streams);
        }
    }

    refreshMembers(memberIds: Iterable<string>, scope: RefreshScope): void {
        for (const memberId of memberIds) {
            this.#listStreams(memberId).forEach((stream) => stream.sendRefresh(scope));
        }
    }

    refreshAllMembers(): void {
        this.refreshMembers(this.#streamsByMemberId.keys(), 'all');
    }

    /** The last event makes the app call the API at once, where a 401 tells it that the session has ended. */
    closeSessionStreams({ memberId, sessionId }: SessionKey): void {
        for (const stream of this.#listStreams(memberId)) {
            if (stream.sessionId === sessionId) {
                stream.sendRefresh('all');
                stream.close();
            }
        }
    }

    closeAllStreams(): void {
        [...this.#streamsByMemberId.values()].flat().forEach((stream) => stream.close());
    }

    #listStreams(memberId: string): EventStream[] {
        return this.#streamsByMemberId.get(memberId) ?? [];
    }
}
