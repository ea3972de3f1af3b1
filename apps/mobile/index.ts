import { registerRootComponent } from 'expo';
import { keepAppOnDevice } from './src/native/appVersion';
import { App } from './src/shell/App';

keepAppOnDevice();
registerRootComponent(App);
