import { router } from 'expo-router';

export function openCatch({ id }: { id: string }): void {
  router.navigate(`/catches/edit?id=${id}`);
}

export function openNewCatch(): void {
  router.navigate('/catches/edit');
}
