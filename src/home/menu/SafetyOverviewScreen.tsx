import { router } from 'expo-router';
import { listChecklistSummaries } from '@/checklists/checklistContents';
import { ChecklistRow, useDefaultChecklists } from '@/checklists/components/ChecklistListScreen';
import { PaperRow } from '@/papers/components/PaperRow';
import { usePapers } from '@/papers/usePapers';
import { useRecords } from '@/store/useRecords';
import { useToday } from '@/ui/hooks/useNow';
import { Row } from '@/ui/Row';
import { ScrollBody } from '@/ui/ScrollBody';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { MenuRow } from './MenuScreen';
import { useNoticesStatus } from './menuStatuses';

function ChecklistsSection() {
  const isAddingDefaults = useDefaultChecklists();
  const today = useToday();
  const summaries = listChecklistSummaries(useRecords('checklists'), useRecords('checklistItems'));
  return (
    <Section
      title="Checklists"
      action={{ label: 'All Checklists', onPress: () => router.navigate('/checklists') }}
    >
      {summaries.map((summary) => (
        <ChecklistRow key={summary.checklist.id} {...summary} today={today} />
      ))}
      {summaries.length === 0 && !isAddingDefaults && (
        <Row
          title="Add a checklist"
          titleColor="action"
          onPress={() => router.navigate('/checklists/edit')}
        />
      )}
    </Section>
  );
}

function PapersSection() {
  const papers = usePapers();
  return (
    <Section
      title="Papers"
      action={{ label: 'All Papers', onPress: () => router.navigate('/papers') }}
    >
      {papers.map((paper) => (
        <PaperRow key={paper.id} paper={paper} />
      ))}
      {papers.length === 0 && (
        <Row
          title="Add a paper"
          titleColor="action"
          subtitle="Licenses, registration and insurance open with no signal."
          onPress={() => router.navigate('/papers/edit')}
        />
      )}
    </Section>
  );
}

/** What a skipper checks before leaving the dock, and shows when stopped. */
export function SafetyOverviewScreen() {
  const noticesStatus = useNoticesStatus();
  return (
    <Sheet title="Safety and Papers">
      <ScrollBody>
        <Section>
          <MenuRow
            title="Notices"
            status={noticesStatus ?? { text: 'From the Coast Guard' }}
            icon="bullhorn"
            color="notices"
            href="/notices"
          />
          <MenuRow
            title="Emergency"
            status={{ text: 'Mayday call and Man Overboard' }}
            icon="radio-handheld"
            color="danger"
            href="/emergency"
          />
        </Section>
        <ChecklistsSection />
        <PapersSection />
      </ScrollBody>
    </Sheet>
  );
}
