import { App } from '@ambocard/app/App.tsx';
import { registerRootComponent } from 'expo';
import { PreviewLayout } from './PreviewLayout.tsx';
import { createPreviewServices } from './previewServices.ts';
import { signInFromUrl } from './urlLogin.ts';

const services = createPreviewServices();

registerRootComponent(() => (
    <PreviewLayout services={services}>
        <App services={services} />
    </PreviewLayout>
));

void signInFromUrl(services);
