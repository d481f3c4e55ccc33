import { hash, randomBytes } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import { ApiError } from './apiError.ts';

/** Returns 256 random bits as base64url. */
export function generateToken(): string {
    return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): Buffer {
    return hash('sha256', token, 'buffer');
}

export function getBearerToken(request: FastifyRequest): string {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

    if (token === undefined) {
        throw new ApiError('unauthenticated', 'The Authorization header has no bearer token');
    }

    return token;
}
