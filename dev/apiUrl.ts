import Constants from 'expo-constants';

const API_PORT = 8000;

/** The API runs on the computer that serves the bundle, so a phone needs no setting. */
export function getDevelopmentApiUrl(): string {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  return `http://${hostname}:${API_PORT}`;
}
