import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Catch } from '@domain/records/collections';
import { joinText } from '@domain/text/joinText';
import { formatDate } from '@domain/time/timeText';
import { PhotoThumbnail } from '@/photos/components/PhotoThumbnail';
import { UploadBadge } from '@/photos/components/UploadStatus';
import { Badge } from '@/ui/Badge';
import { usePhoneTimeZone } from '@/ui/hooks/useNow';
import { useUnits } from '@/ui/hooks/useUnits';
import { IconDisc } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { openCatch } from '../catchRoutes';
import { formatCatchSize } from '../catchText';
import { formatCatchTime, getCatchDate } from '../catchTimes';
import { useLeadPhotoId } from './CatchImage';

const THUMBNAIL_SIZE = 48;

function CatchThumbnail({ catchRecord }: { catchRecord: Catch }) {
  const photoId = useLeadPhotoId(catchRecord);
  if (photoId) return <PhotoThumbnail photoId={photoId} size={THUMBNAIL_SIZE} />;
  return (
    <View style={styles.icon}>
      <IconDisc
        name="fish"
        size={40}
        color={catchRecord.isPersonalBest ? 'personalBests' : 'catches'}
      />
    </View>
  );
}

export const CatchRow = memo(function CatchRow({
  catchRecord,
  hasDate,
}: {
  catchRecord: Catch;
  hasDate?: boolean;
}) {
  const phoneTimeZone = usePhoneTimeZone();
  const { units } = useUnits();
  const timeText = joinText([
    hasDate && formatDate(getCatchDate(catchRecord)),
    formatCatchTime(catchRecord, phoneTimeZone),
  ]);
  return (
    <Row
      leading={<CatchThumbnail catchRecord={catchRecord} />}
      title={catchRecord.species}
      subtitle={joinText([timeText, catchRecord.bait], hasDate ? '\n' : ' · ')}
      value={formatCatchSize(catchRecord, units, '\n')}
      onPress={() => openCatch(catchRecord)}
    >
      {catchRecord.isPersonalBest && (
        <Badge label="Personal best" icon="trophy" color="personalBests" />
      )}
      <UploadBadge photoIds={catchRecord.photoIds} />
    </Row>
  );
});

const styles = StyleSheet.create({
  icon: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
