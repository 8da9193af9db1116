import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';

const COORDINATE_EXAMPLES = [
  { text: '27 30.000 N 82 30.000 W', format: 'Degrees and minutes' },
  { text: '27.5, -82.5', format: 'Decimal degrees' },
  { text: '27°30′00″N 82°30′00″W', format: 'Degrees, minutes and seconds' },
];

export function CoordinateExamples() {
  return (
    <Section title="Type or paste coordinates like these">
      {COORDINATE_EXAMPLES.map(({ text, format }) => (
        <Row key={text} title={text} subtitle={format} />
      ))}
    </Section>
  );
}
