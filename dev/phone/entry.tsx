import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { App } from '../../src/App';
import { createNativeServices } from '../../src/services/native/createNativeServices';
import { createDevApiServices, getDevApiUrl } from '../frame/devApiServices';
import { DevFrame } from '../frame/DevFrame';
import { addSampleFiles } from '../frame/sampleFiles';

// The server runs on the machine that served this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);

const nativeServices = createNativeServices();
const services = {
  ...nativeServices,
  ...createDevApiServices(getDevApiUrl(hostname), nativeServices),
  incomingFiles: addSampleFiles(nativeServices.incomingFiles),
};

registerRootComponent(() => (
  <DevFrame>
    <App services={services} />
  </DevFrame>
));
