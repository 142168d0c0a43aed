import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { App } from '../../src/App';
import { DevFrame } from '../frame/DevFrame';
import { createBrowserServices } from './createBrowserServices';

const services = createBrowserServices();
document.documentElement.dir = services.layoutDirection.current;

function Preview(): ReactElement {
  // react-native-web resolves start and end from the nearest `dir`, which React Native's types lack.
  const directionProps = { dir: services.layoutDirection.current };
  return (
    <View style={{ flex: 1 }} {...directionProps}>
      <DevFrame isToolbarHidden={localStorage.getItem('isDevToolbarHidden') !== null}>
        <App services={services} />
      </DevFrame>
    </View>
  );
}

registerRootComponent(Preview);
