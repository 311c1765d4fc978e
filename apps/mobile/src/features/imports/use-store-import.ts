import type { ImportChoices, ImportPlan } from '@pressure-log/core/imports';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../navigation/routes';
import { useServices } from '../../services/context';
import { deleteEntriesInBulk } from '../../sync/bulk-deletion';
import { useReportWriteFailure, useToast } from '../../ui';
import { storeImport } from './store-import';
import { useProgress } from './use-progress';

interface ImportRequest {
  plan: ImportPlan;
  choices: ImportChoices;
}

/** Stores an import, then opens Report with an Undo toast. */
export function useStoreImport(): {
  startImport: (request: ImportRequest) => void;
  isStoring: boolean;
  progress: number;
} {
  const { t } = useTranslation();
  const { diary, session, adapters } = useServices();
  const navigation = useRootNavigation();
  const showToast = useToast();
  const reportWriteFailure = useReportWriteFailure();
  const [progress, reportProgress] = useProgress();
  const { mutate, isPending, isSuccess } = useMutation({
    gcTime: 0,
    mutationFn: (request: ImportRequest) =>
      storeImport(diary, { ...request, now: adapters.clock.getTime() }, reportProgress),
    onSuccess: (entryIds) =>
      showToast({
        message: t('dataImport.imported', { count: entryIds.length }),
        action: {
          label: t('common.undo'),
          onPress: () => reportWriteFailure(deleteEntriesInBulk({ diary, session }, entryIds)),
        },
      }),
    onError: () => showToast({ message: t('dataImport.storeFailed') }),
  });
  return {
    // A callback of `mutate` is skipped if the user has left the screen.
    startImport: (request) => mutate(request, { onSuccess: () => navigation.popTo('Tabs', { screen: 'Report' }) }),
    isStoring: isPending || isSuccess,
    progress,
  };
}
