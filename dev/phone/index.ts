import '@expo/metro-runtime';
import { registerApp } from '@/register-app';
import { devPushGateway } from './push-gateway';

registerApp({ push: devPushGateway });
