import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { z } from 'zod';
import type { DeviceServices } from '@/lib/device/services';
import { DeviceServicesContext } from '@/providers/device-services';

// zod would otherwise call `new Function`, which the web app's Content Security Policy reports as a violation.
z.config({ jitless: true });

const routeContext = require.context('../app');

/** Starts the app with the services that an entry point hands in. */
export function registerApp(services: DeviceServices): void {
  registerRootComponent(() => (
    <DeviceServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </DeviceServicesContext>
  ));
}
