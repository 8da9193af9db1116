import { router } from 'expo-router';
import { PermissionPrompt } from '@/reminders/PermissionPrompt';
import { IconButton } from '@/ui/Button';
import { ListHeader, NoRecords, RecordList } from '@/ui/List';
import { Sheet } from '@/ui/Sheet';
import { usePapers } from '../usePapers';
import { PaperRow } from './PaperRow';

const openNewPaper = () => router.navigate('/papers/edit');

export function PaperListScreen() {
  const papers = usePapers();
  const permissionPrompt = (
    <ListHeader>
      <PermissionPrompt message="Get a reminder on this phone before a paper expires." />
    </ListHeader>
  );
  return (
    <Sheet
      title="Papers"
      left={<IconButton icon="plus" label="Add paper" onPress={openNewPaper} />}
    >
      <RecordList
        data={papers}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PaperRow paper={item} />}
        ListFooterComponent={papers.some(({ expiresOn }) => expiresOn) ? permissionPrompt : null}
        ListEmptyComponent={
          <NoRecords
            collection="papers"
            icon="card-account-details"
            color="boats"
            title="No papers yet"
            message="Keep your registration, insurance, towing card and fishing licenses here. They open with no signal."
            action={{ label: 'Add Paper', onPress: openNewPaper }}
          />
        }
      />
    </Sheet>
  );
}
