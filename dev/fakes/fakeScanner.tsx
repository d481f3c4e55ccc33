import type { CameraViewProps, Scanner } from '@ambocard/app/services/scanner/scanner.ts';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createEventEmitter } from './eventEmitter.ts';
import { createFakePermission, type FakePermission } from './fakePermission.ts';

/** A real camera reports one QR code in several consecutive frames. */
const FRAMES_PER_SCAN = 3;

export interface FakeScanner extends Scanner, FakePermission {
    /** Reports `text` to the mounted camera view, if there is one. */
    scanCode: (text: string) => void;
}

export function createFakeScanner(): FakeScanner {
    const scans = createEventEmitter<string>();

    function FakeCameraView({ isTorchOn, onScan }: CameraViewProps): ReactElement {
        useEffect(() => scans.subscribe(onScan), [onScan]);

        return <View style={[StyleSheet.absoluteFill, { backgroundColor: isTorchOn ? '#5B6272' : '#2A2E38' }]} />;
    }

    return {
        ...createFakePermission(),
        CameraView: FakeCameraView,
        scanCode(text) {
            for (let frameIndex = 0; frameIndex < FRAMES_PER_SCAN; frameIndex++) {
                scans.emit(text);
            }
        },
    };
}
