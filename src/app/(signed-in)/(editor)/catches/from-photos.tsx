export { AddFromPhotosScreen as default } from '@/catches/fromPhotos/AddFromPhotosScreen';
