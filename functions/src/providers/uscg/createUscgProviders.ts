import type { HttpClient } from '../httpClient';
import type { NoticeProviders } from '../noticeProvider';
import { createBroadcastProvider } from './createBroadcastProvider';
import { createLocalNoticeProvider } from './createLocalNoticeProvider';

export function createUscgProviders(httpClient: HttpClient, feedIdsText?: string): NoticeProviders {
  return {
    broadcast: createBroadcastProvider(httpClient, feedIdsText),
    local: createLocalNoticeProvider(httpClient),
  };
}
