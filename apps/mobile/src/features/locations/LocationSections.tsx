import type { Location } from '@pressure-log/core/locations';
import { useQuery } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatLocationName } from '../../i18n/format-location-name';
import { useRootNavigation } from '../../navigation/routes';
import { useServices } from '../../services/context';
import {
  IconButton,
  ListRow,
  ListSection,
  ProBadge,
  spacing,
  SwitchRow,
  Text,
  useReportWriteFailure,
  useToast,
} from '../../ui';
import { FollowDeviceError, useFollowDevice } from './FollowDevice';
import { addSavedLocation } from './location-actions';
import { RenameDialog } from './RenameDialog';

/** A location that follows the device cannot be renamed, because each move replaces its name. */
function NameRow({ location, onDelete }: { location: Location; onDelete?: () => void }): ReactNode {
  const { t } = useTranslation();
  const [isRenaming, setIsRenaming] = useState(false);
  const name = formatLocationName(t, location.name);
  return (
    <View testID="location-row" style={styles.nameRow}>
      <Text variant="headline" style={styles.name}>
        {name}
      </Text>
      {!location.followsDevice && (
        <IconButton icon={Pencil} label={t('locations.renameLabel', { name })} onPress={() => setIsRenaming(true)} />
      )}
      {onDelete && (
        <IconButton icon={Trash} color="danger" label={t('locations.deleteLabel', { name })} onPress={onDelete} />
      )}
      {isRenaming && <RenameDialog location={location} onClose={() => setIsRenaming(false)} />}
    </View>
  );
}

function AlertsRow({ location }: { location: Location }): ReactNode {
  const { t } = useTranslation();
  const { diary } = useServices();
  const reportWriteFailure = useReportWriteFailure();
  return (
    <SwitchRow
      icon={Bell}
      title={t('locations.alerts')}
      isOn={location.alertsOn}
      onChange={(alertsOn) => reportWriteFailure(diary.updateLocation(location.id, { alertsOn }))}
    />
  );
}

export function CurrentLocationSection({ location }: { location: Location }): ReactNode {
  const { t } = useTranslation();
  const { adapters, diary } = useServices();
  const navigation = useRootNavigation();
  const reportWriteFailure = useReportWriteFailure();
  const followDevice = useFollowDevice();
  const permission = useQuery({
    queryKey: ['locationPermission', followDevice.status],
    queryFn: () => adapters.geolocation.hasPermission(),
    networkMode: 'always',
  });
  const isFollowing = location.followsDevice && permission.data !== false;

  function setFollowsDevice(followsDevice: boolean): void {
    if (followsDevice) followDevice.mutate();
    else reportWriteFailure(diary.updateLocation(location.id, { followsDevice }));
  }

  return (
    <>
      <ListSection title={t('common.currentLocation')} footer={t('locations.privacy')}>
        <NameRow location={location} />
        <AlertsRow location={location} />
        <SwitchRow
          icon={Navigation}
          title={t('locations.device.follow')}
          subtitle={t(followDevice.isPending ? 'locations.device.locating' : 'locations.device.followHint')}
          isOn={isFollowing}
          onChange={setFollowsDevice}
        />
        <ListRow
          icon={Search}
          title={t('locations.chooseInstead')}
          onPress={() => navigation.navigate('LocationSearch', { target: 'current' })}
        />
      </ListSection>
      <FollowDeviceError mutation={followDevice} />
    </>
  );
}

interface SavedLocationSectionProps {
  title: string | undefined;
  location: Location;
  /** True if the location is beyond the limit of the tier. */
  isLocked: boolean;
}

export function SavedLocationSection({ title, location, isLocked }: SavedLocationSectionProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useRootNavigation();
  const reportWriteFailure = useReportWriteFailure();
  const showToast = useToast();

  async function deleteLocation(): Promise<void> {
    await services.diary.deleteRecords([location.id]);
    showToast({
      message: t('locations.deleted', { name: location.name }),
      action: { label: t('common.undo'), onPress: () => reportWriteFailure(addSavedLocation(services, location)) },
    });
  }

  return (
    <ListSection title={title}>
      <NameRow location={location} onDelete={() => reportWriteFailure(deleteLocation())} />
      {isLocked ? (
        <ListRow
          icon={BellOff}
          title={t('locations.paused')}
          subtitle={t('locations.pausedHint')}
          accessory={<ProBadge />}
          onPress={() => navigation.navigate('Paywall')}
        />
      ) : (
        <AlertsRow location={location} />
      )}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  nameRow: { flexDirection: 'row', alignItems: 'center', paddingStart: spacing.lg, paddingEnd: spacing.xs },
  name: { flex: 1, paddingVertical: spacing.lg },
});
