import { devicePushGateway } from './src/lib/device/push-gateway';
import { registerApp } from './src/register-app';

registerApp({ push: devicePushGateway });
