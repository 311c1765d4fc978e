import { CURRENT_LOCATION_ID } from '@pressure-log/core/locations';
import { snapToGrid } from '@pressure-log/core/pressure';
import type { Services } from '../../services/services';

export async function followDevice({ adapters, diary, deviceState }: Services): Promise<void> {
  if (!(await adapters.geolocation.requestPermission())) return;
  await diary.saveLocation({
    id: CURRENT_LOCATION_ID,
    name: '',
    cell: snapToGrid(await adapters.geolocation.getPosition()),
    timeZone: deviceState.getState().timeZone,
    alertsOn: true,
    followsDevice: true,
    createdAt: adapters.clock.getTime(),
  });
}
