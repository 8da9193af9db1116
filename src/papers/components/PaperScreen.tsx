import { router } from 'expo-router';
import { View } from 'react-native';
import { PAPER_KIND_NAMES } from '@domain/records/papers';
import { joinText } from '@domain/text/joinText';
import { MISSING_VALUE } from '@domain/text/numberText';
import { formatDate } from '@domain/time/timeText';
import { LargePhoto } from '@/boats/components/LargePhoto';
import { getExpiryStatus } from '@/reminders/expiry';
import { ExpiryLabel } from '@/reminders/ExpiryBadge';
import { useRecord } from '@/store/useRecords';
import { Button } from '@/ui/Button';
import { useToday } from '@/ui/hooks/useNow';
import { MissingRecord } from '@/ui/navigation/NotFound';
import { ScrollBody } from '@/ui/ScrollBody';
import { Section } from '@/ui/Section';
import { HeaderButton, Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

export function PaperScreen({ id }: { id: string }) {
  const paper = useRecord('papers', id);
  const boat = useRecord('boats', paper?.boatId);
  const today = useToday();
  if (!paper) return <MissingRecord recordType="paper" />;

  const openEditor = () => router.navigate(`/papers/edit?id=${id}`);
  return (
    <Sheet
      title={PAPER_KIND_NAMES[paper.kind]}
      subtitle={joinText([paper.name, boat?.name])}
      left={<HeaderButton label="Edit" onPress={openEditor} />}
    >
      <ScrollBody>
        <Section variant="padded">
          <View>
            <Text variant="caption">Number</Text>
            <Text variant="display" selectable>
              {paper.number ?? MISSING_VALUE}
            </Text>
          </View>
          {!!paper.expiresOn && <ExpiryLabel expiresOn={paper.expiresOn} today={today} />}
          {!!paper.expiresOn && getExpiryStatus(paper.expiresOn, today) === 'expiring' && (
            <Text variant="caption">Valid through {formatDate(paper.expiresOn)}</Text>
          )}
        </Section>
        {paper.photoIds?.map((photoId, index) => (
          <LargePhoto
            key={photoId}
            photoId={photoId}
            accessibilityLabel={`View photo ${index + 1}`}
            height={300}
            contentFit="contain"
          />
        ))}
        {!paper.photoIds?.length && (
          <Button variant="secondary" icon="camera" label="Add a Photo" onPress={openEditor} />
        )}
        {!!paper.note && (
          <Section title="Note" variant="padded">
            <Text selectable>{paper.note}</Text>
          </Section>
        )}
      </ScrollBody>
    </Sheet>
  );
}
