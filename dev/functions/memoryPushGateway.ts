import type { PushGateway } from '@functions/reminders/pushGateway';

type PushMessage = { token: string; title: string; body: string };

export function createMemoryPushGateway(): PushGateway & { sentMessages: PushMessage[] } {
  const sentMessages: PushMessage[] = [];
  return {
    sentMessages,
    send: async (token, title, body) => void sentMessages.push({ token, title, body }),
  };
}
