import { Platform } from 'react-native';

function readServerUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) return configuredUrl.replace(/\/+$/, '');
  if (Platform.OS === 'web') return window.location.origin;
  throw new Error('EXPO_PUBLIC_API_URL must be set to the server URL when the phone app is built');
}

export const SERVER_URL = readServerUrl();

/** Resolves a path that the API returned, such as a media URL. */
export function resolveServerUrl(path: string): string {
  return SERVER_URL + path;
}

/** Returns a link to an app route that works with or without the app installed. */
export function buildPublicLink(route: string): string {
  return (Platform.OS === 'web' ? window.location.origin : SERVER_URL) + route;
}
