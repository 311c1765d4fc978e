import type { PushMessage } from '@pressure-log/core/alerts';
import type { AdapterContext } from '../../apps/server/src/feature';
import type { PushDependencies, PushSender } from '../../apps/server/src/push';
import type { StandIn } from './stand-in';

interface SentPush extends Pick<PushMessage, 'title' | 'body' | 'isSilent' | 'payload'> {
  accountId: string;
  sentAt: string;
}

export function createPushStandIn({ clock }: AdapterContext): StandIn<PushDependencies> {
  const sentPushes: SentPush[] = [];
  const sender: PushSender = {
    async sendPush({ accountId }, { title, body, isSilent, payload }) {
      sentPushes.push({ accountId, sentAt: new Date(clock.getTime()).toISOString(), title, body, isSilent, payload });
      return { status: 'sent' };
    },
  };
  return {
    dependencies: { pushSenders: { ios: sender, android: sender } },
    registerRoutes(app) {
      app.get('/dev/pushes', () => sentPushes);
    },
  };
}
