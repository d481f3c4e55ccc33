import type { ComponentType } from 'react';
import type { PermissionControl } from '../permission.ts';

export interface CameraViewProps {
    isTorchOn: boolean;
    /** Called repeatedly while one QR code stays in view. */
    onScan: (text: string) => void;
    /** Called when the camera cannot start. */
    onError: () => void;
}

export interface Scanner extends PermissionControl {
    /** Fills its parent. Mount it only while the permission is granted. */
    CameraView: ComponentType<CameraViewProps>;
}
