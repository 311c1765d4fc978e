import type { ReactNode } from 'react';
import { Card, ProgressBar, Screen, Text } from '../../ui';

export function ProgressScreen({
  title,
  fileName,
  progress,
}: {
  title: string;
  fileName: string;
  progress: number;
}): ReactNode {
  return (
    <Screen>
      <Card title={title} aria-live="polite">
        <ProgressBar label={title} value={progress} maxValue={1} />
        <Text variant="footnote" color="secondaryText">
          {fileName}
        </Text>
      </Card>
    </Screen>
  );
}
