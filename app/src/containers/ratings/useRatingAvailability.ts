import { getRatingAvailability, type RatingAvailability, type Relation } from '@ambocard/core';
import { useEffect, useState } from 'react';

/** Renders again at the moment when rating opens. */
export function useRatingAvailability(relation: Relation | undefined): RatingAvailability {
    const [now, setNow] = useState(() => new Date());
    const availability: RatingAvailability = relation
        ? getRatingAvailability(relation, now)
        : { status: 'unavailable' };
    const opensAtMs = availability.status === 'waiting' ? availability.opensAt.getTime() : null;

    useEffect(() => {
        if (opensAtMs === null) {
            return undefined;
        }

        const timer = setTimeout(() => setNow(new Date(opensAtMs)), opensAtMs - Date.now());

        return () => clearTimeout(timer);
    }, [opensAtMs]);

    return availability;
}
