import * as Location from 'expo-location';

import { isAndroid } from './system';

export const location = jest.mocked(Location);

export const NO_PLAY_SERVICES = new Error(
  'Location request has been rejected: 17: API: LocationServices.API is not available on this device. ' +
    'Connection failed with: ConnectionResult{statusCode=SERVICE_INVALID, resolution=null, message=null}',
);

export function permission(status: string, { precise = true } = {}) {
  const granted = status === 'granted';
  const androidAccuracy = precise ? 'fine' : 'coarse';
  const details = isAndroid
    ? { android: { accuracy: granted ? androidAccuracy : 'none' } }
    : { ios: { scope: granted ? 'whenInUse' : 'none', accuracy: precise ? 'full' : 'reduced' } };
  return {
    status,
    granted,
    canAskAgain: true,
    expires: 'never',
    ...details,
  } as Location.LocationPermissionResponse;
}

export function position(
  timestamp: number,
  coords: Partial<Location.LocationObjectCoords> = {},
): Location.LocationObject {
  const usual = { latitude: 53.8, longitude: -1.55, speed: 10, heading: 90, accuracy: 5 };
  return {
    timestamp,
    coords: { ...usual, altitude: 40, altitudeAccuracy: 3, ...coords },
    ...(isAndroid && { mocked: false }),
  };
}

export function allowLocation(): void {
  location.hasServicesEnabledAsync.mockResolvedValue(true);
  location.getForegroundPermissionsAsync.mockResolvedValue(permission('granted'));
  location.getCurrentPositionAsync.mockImplementation(async () => position(Date.now()));
}
