import { useMutation } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { ListRow, useReportWriteFailure, useTheme } from '../../ui';

interface DestructiveRowProps {
  icon: LucideIcon;
  title: string;
  /** A rejection is reported as a failed local write. */
  runAction: () => Promise<void>;
}

export function DestructiveRow({ runAction, ...rowProps }: DestructiveRowProps): ReactNode {
  const { colors } = useTheme();
  const reportWriteFailure = useReportWriteFailure();
  const { mutateAsync, isPending } = useMutation({ mutationFn: runAction, scope: { id: 'destructiveAccountAction' } });
  return (
    <ListRow
      {...rowProps}
      isDestructive
      disabled={isPending}
      accessory={isPending && <ActivityIndicator aria-hidden color={colors.danger} />}
      onPress={() => reportWriteFailure(mutateAsync())}
    />
  );
}
