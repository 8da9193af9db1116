import type { HttpClient } from '../httpClient';
import type { NoticeProviders } from '../noticeProvider';
import { createBroadcastProvider } from './createBroadcastProvider';
import { createLocalNoticeProvider } from './createLocalNoticeProvider';

export function createUscgProviders(httpClient: HttpClient): NoticeProviders {
  return {
    broadcast: createBroadcastProvider(httpClient),
    local: createLocalNoticeProvider(httpClient),
  };
}
