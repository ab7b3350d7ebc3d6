import { registerRootComponent } from 'expo';
import { launch } from '@/hooks/useLaunch';
import { App } from './app/App';

launch();
registerRootComponent(App);
