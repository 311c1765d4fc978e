import {
  CURRENT_LOCATION_ID,
  findCurrentLocation,
  MAX_LOCATION_NAME_CODE_POINTS,
  type LocationFields,
} from '@pressure-log/core/locations';
import { isSameCell, snapToGrid, type GridCell } from '@pressure-log/core/pressure';
import { v4 as createUuid } from 'uuid';
import type { Services } from '../../services/services';

type LocationServices = Pick<Services, 'adapters' | 'diary' | 'deviceState'>;
type NamedCell = Pick<LocationFields, 'name' | 'cell' | 'timeZone'>;

function truncateName(name: string): string {
  return Array.from(name).slice(0, MAX_LOCATION_NAME_CODE_POINTS).join('');
}

function readCurrentLocation({ diary }: LocationServices): LocationFields | null {
  return findCurrentLocation(diary.state.getState().locations);
}

export function saveCurrentLocation(
  services: LocationServices,
  { name, cell, timeZone, followsDevice }: NamedCell & Pick<LocationFields, 'followsDevice'>,
): Promise<void> {
  const { alertsOn = true, createdAt = services.adapters.clock.getTime() } = readCurrentLocation(services) ?? {};
  const fields = { name: truncateName(name), cell, timeZone, followsDevice, alertsOn, createdAt };
  return services.diary.saveLocation({ id: CURRENT_LOCATION_ID, ...fields });
}

export function addSavedLocation(
  { adapters, diary }: LocationServices,
  { name, cell, timeZone, alertsOn = true, createdAt = adapters.clock.getTime() }: NamedCell & Partial<LocationFields>,
): Promise<void> {
  const fields = { name: truncateName(name), cell, timeZone, followsDevice: false, alertsOn, createdAt };
  return diary.saveLocation({ id: createUuid(), ...fields });
}

/** Does nothing if the current location has moved or was named since `name` was requested. */
export async function nameCurrentLocation(services: LocationServices, cell: GridCell, name: string): Promise<void> {
  const current = readCurrentLocation(services);
  if (current?.name !== '' || !isSameCell(current.cell, cell)) return;
  await services.diary.updateLocation(CURRENT_LOCATION_ID, { name: truncateName(name) });
}

/** Returns null if no position is available. The exact coordinates are never stored. */
async function findDeviceCell({ adapters }: LocationServices): Promise<GridCell | null> {
  return adapters.geolocation.getPosition().then(snapToGrid, () => null);
}

function saveDeviceCell(services: LocationServices, cell: GridCell): Promise<void> {
  const current = readCurrentLocation(services);
  return saveCurrentLocation(services, {
    name: current !== null && isSameCell(current.cell, cell) ? current.name : '',
    cell,
    timeZone: services.deviceState.getState().timeZone,
    followsDevice: true,
  });
}

/** Moves the current location to the position of the device, unless the user chose one by search. Never prompts. */
export async function updateDeviceLocation(services: LocationServices): Promise<void> {
  const requestTime = services.adapters.clock.getTime();
  const isFollowing = (): boolean => readCurrentLocation(services)?.followsDevice !== false;
  if (!isFollowing() || !(await services.adapters.geolocation.hasPermission())) return;
  const cell = await findDeviceCell(services);
  // The user can choose a location while the position is being determined.
  if (cell === null || !isFollowing()) return;
  await saveDeviceCell(services, cell);
  // A face that was tapped before the position arrived got the previous cell.
  const { entries } = services.diary.state.getState();
  const responseTime = services.adapters.clock.getTime();
  const ids = entries
    .filter(({ loggedFor }) => loggedFor >= requestTime && loggedFor <= responseTime)
    .map(({ id }) => id);
  await services.diary.updateEntries(ids, () => ({ cell }));
}

/** Asks for the permission, and makes the current location follow the device. Rejects if the write fails. */
export async function startFollowingDevice(
  services: LocationServices,
): Promise<'following' | 'denied' | 'unavailable'> {
  if (!(await services.adapters.geolocation.requestPermission())) return 'denied';
  const cell = await findDeviceCell(services);
  if (cell === null) return 'unavailable';
  await saveDeviceCell(services, cell);
  return 'following';
}
