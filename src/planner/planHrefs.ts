// Apart from planRoutes.ts, so that background work links to a screen without loading the router.
import type { Href } from 'expo-router';

export function getPlanHref(id: string): Href {
  return `/plans/edit?id=${id}`;
}

export function getRunHref(id: string): Href {
  return `/runs/detail?id=${id}`;
}
