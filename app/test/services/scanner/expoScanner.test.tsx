import { render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { createExpoScanner } from '../../../src/services/scanner/expoScanner.tsx';

jest.mock('expo-camera', () => ({
    Camera: { requestCameraPermissionsAsync: jest.fn() },
    CameraView: jest.fn(() => null),
}));

const scanner = createExpoScanner();

async function getNativeProps(props) {
    await render(<scanner.CameraView isTorchOn={false} onScan={jest.fn()} onError={jest.fn()} {...props} />);

    return CameraView.mock.lastCall[0];
}

test('reports a permanent refusal as blocked', async () => {
    Camera.requestCameraPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });

    expect(await scanner.requestPermission()).toBe('blocked');
});

test('scans only QR codes', async () => {
    const { barcodeScannerSettings } = await getNativeProps();

    expect(barcodeScannerSettings).toEqual({ barcodeTypes: ['qr'] });
});

test('passes on the text of a scanned code', async () => {
    const onScan = jest.fn();
    const { onBarcodeScanned } = await getNativeProps({ onScan });

    onBarcodeScanned({ type: 'qr', data: 'text' });

    expect(onScan).toHaveBeenCalledWith('text');
});

test('turns the torch on', async () => {
    const { enableTorch } = await getNativeProps({ isTorchOn: true });

    expect(enableTorch).toBe(true);
});
