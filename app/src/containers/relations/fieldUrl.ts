import type { Field } from '@ambocard/core';
import { Platform } from 'react-native';

const MAP_SEARCH_URL = Platform.select({ ios: 'maps:?q=', default: 'geo:0,0?q=' });

/** Returns the URL that opens a value in the phone's own app for it, or null for plain text. */
export function getFieldUrl({ category, value }: Pick<Field, 'category' | 'value'>): string | null {
    switch (category) {
        case 'phone':
            return `tel:${value}`;
        case 'email':
            // An address can contain ? and &, which would otherwise add headers to the message.
            return `mailto:${value.split('@').map(encodeURIComponent).join('@')}`;
        case 'address':
            return MAP_SEARCH_URL + encodeURIComponent(value.replace(/\n+/g, ', '));
        case 'social':
            return value;
        default:
            return null;
    }
}
