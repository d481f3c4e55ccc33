import { Camera, CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { toPermissionState } from '../permission.ts';
import type { CameraViewProps, Scanner } from './scanner.ts';

function ExpoCameraView({ isTorchOn, onScan, onError }: CameraViewProps): ReactElement {
    return (
        <CameraView
            style={StyleSheet.absoluteFill}
            facing="back"
            enableTorch={isTorchOn}
            barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
            onBarcodeScanned={({ data }) => onScan(data)}
            onMountError={onError}
        />
    );
}

export function createExpoScanner(): Scanner {
    return {
        getPermission: async () => toPermissionState(await Camera.getCameraPermissionsAsync()),
        requestPermission: async () => toPermissionState(await Camera.requestCameraPermissionsAsync()),
        CameraView: ExpoCameraView,
    };
}
