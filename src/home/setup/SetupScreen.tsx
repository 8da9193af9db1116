import { router, type Href } from 'expo-router';
import { joinText } from '@domain/text/joinText';
import { formatCount } from '@domain/text/numberText';
import { HomeRegionSection } from '@/account/components/HomeRegionSection';
import { useBoats } from '@/boats/boatRecords';
import { useAppStore } from '@/store/StoreContext';
import { useRecords } from '@/store/useRecords';
import { useAction } from '@/ui/hooks/useAction';
import { closeScreen } from '@/ui/navigation/presentation';
import { Row, type RowProps } from '@/ui/Row';
import { ScrollBody } from '@/ui/ScrollBody';
import { Section } from '@/ui/Section';
import { HeaderButton, Sheet } from '@/ui/Sheet';
import { closeSetup } from './accountSetup';

type StepRowProps = Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'iconColor'> & {
  /** What the step has added. Empty until it is done. */
  resultText: string;
  href: Href;
};

function StepRow({ title, subtitle, icon, iconColor, resultText, href }: StepRowProps) {
  const isDone = resultText !== '';
  return (
    <Row
      title={title}
      subtitle={isDone ? resultText : subtitle}
      icon={isDone ? 'check' : icon}
      iconColor={isDone ? 'success' : iconColor}
      hasChevron
      onPress={() => router.navigate(href)}
    />
  );
}

export function SetupScreen() {
  const store = useAppStore();
  const spotCount = useRecords('spots').length;
  const boatNames = useBoats().map(({ name }) => name);
  const completion = useAction('Couldn’t finish setting up', async () => {
    closeScreen();
    await closeSetup(store);
  });

  return (
    <Sheet
      title="Welcome"
      subtitle="Skip any step. They’re all in the menu."
      right={<HeaderButton label="Done" variant="primary" onPress={completion.runAction} />}
    >
      <ScrollBody>
        <HomeRegionSection title="Where do you fish?" />
        <Section
          title="Your spots and boat"
          footer="Your records are private, and open with no signal."
        >
          <StepRow
            title="Import your spots"
            subtitle="From your plotter, a spreadsheet or another app"
            icon="map-marker"
            iconColor="spots"
            resultText={spotCount > 0 ? formatCount(spotCount, 'spot') : ''}
            href="/import-export"
          />
          <StepRow
            title="Add your boat"
            subtitle="For trips, fuel range and service reminders"
            icon="powerboat"
            iconColor="boats"
            resultText={joinText(boatNames, ', ')}
            href={boatNames.length > 0 ? '/boats' : '/boats/edit'}
          />
        </Section>
      </ScrollBody>
    </Sheet>
  );
}
