import { LinkBar, type ScreenLink } from '@/ui/LinkBar';

/** Without `boatId`, each screen selects a boat itself. */
export function BoatLinks({ boatId }: { boatId?: string }) {
  const params = boatId ? { boatId } : {};
  const links: ScreenLink[] = [
    {
      label: 'Trips',
      icon: 'map-marker-path',
      color: 'trips',
      href: { pathname: '/trips', params },
    },
    { label: 'Service', icon: 'wrench', color: 'service', href: { pathname: '/service', params } },
    {
      label: 'Ledger',
      icon: 'receipt-text',
      color: 'success',
      href: { pathname: '/ledger', params },
    },
    { label: 'Papers', icon: 'card-account-details', color: 'boats', href: '/papers' },
    {
      label: 'Location',
      icon: 'anchor',
      color: 'boats',
      href: { pathname: '/boats/location', params },
    },
  ];
  return <LinkBar links={links} />;
}
