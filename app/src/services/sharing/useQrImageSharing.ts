import { useRef } from 'react';
import type { Svg } from 'react-native-svg';
import { useRuntime } from '../../runtime/useRuntime.ts';
import { useServices } from '../servicesContext.ts';

interface QrImageSharing {
    /** Pass this to the QrFrame whose image is shared. */
    getRef: (svg: Svg | null) => void;
    shareImage: () => void;
}

export function useQrImageSharing(fileName: string): QrImageSharing {
    const { sharing } = useServices();
    const { showError } = useRuntime();
    const svgRef = useRef<Svg>(null);

    function sharePng(content: string): void {
        sharing.shareFile({ name: fileName, mimeType: 'image/png', content, encoding: 'base64' }).catch(showError);
    }

    return {
        getRef(svg) {
            svgRef.current = svg;
        },
        shareImage: () => svgRef.current?.toDataURL(sharePng),
    };
}
