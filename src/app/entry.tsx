import { registerRootComponent } from 'expo';
import { deviceGateway } from '@/features/notifications/services/deviceGateway';
import { App } from './App';

registerRootComponent(() => <App pushGateway={deviceGateway} />);
