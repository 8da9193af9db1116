import { useServices } from '@/services/ServicesContext';
import { useAction } from './useAction';

export function useOpenWebPage(): (url: string) => Promise<void> {
  const { links } = useServices();
  return useAction('Couldn’t open the page', (url: string) => links.openWebPage(url)).runAction;
}
