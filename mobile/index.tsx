import './lib/intl-polyfills';
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { realServices } from './lib/real-services';
import { Root } from './Root';

const services = realServices();

registerRootComponent(() => <Root services={services} />);
