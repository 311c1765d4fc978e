import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/context';
import { Banner } from '../../ui';
import { startFollowingDevice } from './location-actions';

type FollowDeviceMutation = UseMutationResult<Awaited<ReturnType<typeof startFollowingDevice>>, Error, void>;

export function useFollowDevice(): FollowDeviceMutation {
  const services = useServices();
  return useMutation({ mutationFn: () => startFollowingDevice(services) });
}

export function FollowDeviceError({ mutation }: { mutation: FollowDeviceMutation }): ReactNode {
  const { t } = useTranslation();
  const { data: result, isError } = mutation;
  if (result === 'following' || (result === undefined && !isError)) return null;
  const message = result === undefined ? t('common.saveFailed') : t(`locations.device.${result}`);
  return <Banner role="alert" tone="caution" icon={LocateOff} message={message} />;
}
