import '@expo/metro-runtime';
import { registerApp } from '@/register-app';
import { devAdGateway } from './ad-gateway';
import { devPushGateway } from './push-gateway';

registerApp({ push: devPushGateway, ads: devAdGateway });
