import { useOpenWebPage } from '@/ui/hooks/useAction';
import { Row } from '@/ui/Row';
import { ScrollBody } from '@/ui/ScrollBody';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { DATA_CREDITS } from '../dataCredits';

export function CreditsScreen() {
  const openWebPage = useOpenWebPage();

  return (
    <Sheet title="Data Credits">
      <ScrollBody>
        {DATA_CREDITS.map(({ title, credits }) => (
          <Section key={title} title={title}>
            {credits.map(({ source, usage, url }) => (
              <Row
                key={source}
                title={source}
                subtitle={usage}
                hasChevron
                onPress={() => openWebPage(url)}
              />
            ))}
          </Section>
        ))}
        <Text variant="caption" align="center">
          None of these organizations endorses Saltmark.
        </Text>
      </ScrollBody>
    </Sheet>
  );
}
