import type { Href } from 'expo-router';

/** Returns the screens that add an entry to the ledger of the boat `boatId`. */
export function listNewEntryRoutes(boatId: string): { label: string; value: Href }[] {
  return [
    { label: 'Fuel', value: `/ledger/fuel?boatId=${boatId}` },
    { label: 'Repair', value: `/ledger/repair?boatId=${boatId}` },
    { label: 'Expense', value: `/ledger/expense?boatId=${boatId}` },
    { label: 'Service', value: `/service?boatId=${boatId}` },
    { label: 'Trip', value: `/trips/edit?boatId=${boatId}` },
    { label: 'New Hour Meter', value: `/boats/meter?boatId=${boatId}` },
  ];
}
