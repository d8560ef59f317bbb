import { registerRootComponent } from 'expo';
import { App } from '@/app/app';
import { registerOffline } from '@/services/offline/register';

registerOffline(() => registerRootComponent(App));
