import { registerRootComponent } from 'expo';

import { App } from '@/components/root/App';
import { createDeviceServices } from '@/platform/createDeviceServices';

const services = createDeviceServices();

function ReleaseApp() {
  return <App services={services} />;
}

registerRootComponent(ReleaseApp);
