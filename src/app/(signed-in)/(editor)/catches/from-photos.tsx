import { AddFromPhotosScreen } from '@/catches/fromPhotos/AddFromPhotosScreen';

export default function AddFromPhotosRoute() {
  return <AddFromPhotosScreen />;
}
