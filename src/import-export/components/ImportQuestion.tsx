import { useState, type ReactNode } from 'react';
import { joinText } from '@domain/text/joinText';
import { formatCount } from '@domain/text/numberText';
import { LocationPicker } from '@/map/components/LocationPicker';
import { useAnnouncement } from '@/ui/hooks/useAnnouncement';
import { Row, type RowProps } from '@/ui/Row';
import { ScrollBody } from '@/ui/ScrollBody';
import { Section } from '@/ui/Section';
import { HeaderButton, Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import type { ImportDraft } from '../hooks/useImportFlow';
import type { ImportChoices } from '../importing/planImport';
import { getFormatDescriptor, listFormatOptions } from '../tables/columnFormats';
import { formatColumnName, formatColumnSamples } from '../tables/table';
import {
  chooseFormat,
  findFormatColumns,
  type FormatQuestion,
  type TableLayout,
} from '../tables/tableLayout';

export type DraftProps = { draft: ImportDraft; onChange(choices: ImportChoices): void };

export function hasUnansweredQuestion({ plan, choices }: ImportDraft): boolean {
  const needsLocation = plan.unlocatedCatchCount > 0 && choices.fallbackPosition === undefined;
  return needsLocation || !!plan.layout?.questions.length;
}

function QuestionBody({
  title,
  message,
  children,
}: {
  title: string;
  message: string;
  children: ReactNode;
}) {
  useAnnouncement(title);
  return (
    <ScrollBody>
      <Section variant="plain">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="caption">{message}</Text>
      </Section>
      <Section>{children}</Section>
    </ScrollBody>
  );
}

function FormatChoice({
  draft,
  onChange,
  layout,
  formatName,
  candidates,
}: DraftProps & FormatQuestion & { layout: TableLayout }) {
  const sampleLines = findFormatColumns(layout, formatName).map(
    (column) => `${formatColumnName(column)}: ${formatColumnSamples(column)}`,
  );
  return (
    <QuestionBody
      title={getFormatDescriptor(formatName).question}
      message={joinText(sampleLines, '\n')}
    >
      {listFormatOptions(formatName)
        .filter(({ value }) => candidates.includes(value))
        .map(({ value, label, subtitle }) => (
          <Row
            key={value}
            title={label}
            subtitle={subtitle}
            hasChevron
            onPress={() => onChange(chooseFormat(draft.choices, formatName, value))}
          />
        ))}
    </QuestionBody>
  );
}

/** A row that opens a map to pick the position of the catches that have no location. */
export function FallbackLocationRow({
  draft: { plan, choices },
  onChange,
  ...rowProps
}: DraftProps & RowProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Row {...rowProps} hasChevron onPress={() => setIsPickerOpen(true)} />
      {isPickerOpen && (
        <LocationPicker
          subtitle={`For ${formatCount(plan.unlocatedCatchCount, 'catch', 'catches')}`}
          initialPosition={choices.fallbackPosition ?? undefined}
          onPick={(fallbackPosition) => onChange({ ...choices, fallbackPosition })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

function LocationChoice({ draft, onChange }: DraftProps) {
  const countText = formatCount(draft.plan.unlocatedCatchCount, 'catch', 'catches');
  return (
    <QuestionBody
      title="Where were you fishing?"
      message={`This file has ${countText} with no position and no name of a saved spot. If it names the spots on your plotter, cancel and import those first.`}
    >
      <FallbackLocationRow
        draft={draft}
        onChange={onChange}
        icon="map-marker"
        iconColor="catches"
        title="Choose a location"
        subtitle="You can move each catch later"
      />
      <Row
        icon="close"
        iconColor="secondaryText"
        title={`Leave out ${countText}`}
        hasChevron
        onPress={() => onChange({ ...draft.choices, fallbackPosition: null })}
      />
    </QuestionBody>
  );
}

/** Asks the first question that the file leaves open. Requires `hasUnansweredQuestion(draft)`. */
export function ImportQuestion({ onCancel, ...draftProps }: DraftProps & { onCancel(): void }) {
  const { fileName, plan } = draftProps.draft;
  const question = plan.layout?.questions[0];
  return (
    <Sheet
      title="Import"
      subtitle={fileName}
      left={<HeaderButton label="Cancel" onPress={onCancel} />}
      right={null}
      onClose={onCancel}
    >
      {plan.layout && question ? (
        <FormatChoice {...draftProps} {...question} layout={plan.layout} />
      ) : (
        <LocationChoice {...draftProps} />
      )}
    </Sheet>
  );
}
