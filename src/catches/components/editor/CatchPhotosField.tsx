import { useState } from 'react';
import { getPhotoTimeMs, type PhotoMetadata } from '@domain/photoMetadata';
import { joinText } from '@domain/text/joinText';
import { formatDate, formatTime } from '@domain/time/timeText';
import { getLocationTimeZone } from '@domain/time/timeZones';
import { PhotosField } from '@/photos/components/PhotosField';
import type { DraftPhoto } from '@/photos/draftPhotos';
import type { PhotoEditor } from '@/photos/hooks/usePhotoEditor';
import { useAppStore } from '@/store/StoreContext';
import { Banner } from '@/ui/Banner';
import { useFieldValue, type EditorState } from '@/ui/forms/useEditor';
import { createCatchLocation, type CatchValues } from '../../catchActions';
import type { LocationEditor } from './CatchLocationField';

function formatAppliedText({ time, position }: PhotoMetadata): string {
  if (!position) return 'The time is from the photo. It has no position, so check the location.';
  if (!time) return 'The location is from the photo. It has no date, so check the time.';
  return 'The time and location are from the photo.';
}

function formatOfferText({ time }: PhotoMetadata): string {
  if (!time) return 'This photo has a position.';
  return `This photo was taken on ${formatDate(time.date)} at ${formatTime(time.timeOfDayMs, 'UTC')}.`;
}

type Props = {
  editor: EditorState<CatchValues>;
  photos: PhotoEditor;
  location: LocationEditor;
  isSaved: boolean;
};

/** A photo's time and position replace the defaults of a new catch, and are otherwise offered. */
export function CatchPhotosField({ editor, photos, location, isSaved }: Props) {
  const store = useAppStore();
  const caughtAt = useFieldValue(editor, 'caughtAt');
  const [source, setSource] = useState<{ photo: DraftPhoto; isApplied: boolean }>();

  function applyMetadata(photo: DraftPhoto) {
    const { time, position } = photo.metadata;
    const catchPosition = position ?? location.position;
    const timeZone = catchPosition
      ? getLocationTimeZone(catchPosition)
      : store.services.clock.getTimeZone();
    if (position) location.setLocation(createCatchLocation(store, position));
    if (time) {
      // Without a position it is treated as a typed time, which the right location will not shift.
      const utcOffsetMs = position && time.utcOffsetMs;
      editor.setValue('caughtAt', getPhotoTimeMs({ ...time, utcOffsetMs }, timeZone));
    }
    setSource({ photo, isApplied: true });
  }

  function readMetadata(pickedPhotos: DraftPhoto[]) {
    const photo = pickedPhotos.find(({ metadata }) => metadata.time || metadata.position);
    if (!photo) return;
    const isTimeEdited = caughtAt !== editor.getDefaultValues().caughtAt;
    const isLocationChosen = location.isEdited || location.isPreset;
    const replacesChoice = isSaved || isTimeEdited || (isLocationChosen && photo.metadata.position);
    if (replacesChoice) setSource({ photo, isApplied: false });
    else applyMetadata(photo);
  }

  function renderBanner() {
    if (!source || !photos.photoIds.includes(source.photo.id)) return null;
    const { metadata } = source.photo;
    if (source.isApplied) return <Banner message={formatAppliedText(metadata)} />;
    const label = `Use Its ${joinText([metadata.time && 'Time', metadata.position && 'Location'], ' and ')}`;
    return (
      <Banner
        message={formatOfferText(metadata)}
        action={{ label, onPress: () => applyMetadata(source.photo) }}
      />
    );
  }

  return (
    <>
      <PhotosField photos={photos} onPick={readMetadata} />
      {renderBanner()}
    </>
  );
}
