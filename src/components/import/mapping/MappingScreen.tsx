import isEmpty from 'lodash/isEmpty';
import { useState, type ReactNode } from 'react';
import { Banner, Button, ButtonPair, Screen, Section } from '@/components/ui';
import { toParseOverrides, type Corrections } from '@/domain/statements/import/corrections';
import { useDraftPreview } from '@/hooks/useImportReview';
import type { ImportDraft } from '@/services/import/importReview';
import type { ParseOverrides } from '@/types/parsedStatement';
import { ColumnCard } from './ColumnCard';
import { MappingPreview } from './MappingPreview';
import { DateOrderChoice, SignChoice } from './ReadingChoices';

interface MappingScreenProps {
  draft: ImportDraft;
  header: ReactNode;
  secondaryAction?: { label: string; onPress: () => void };
  isSubmitting?: boolean;
  onSubmit: (overrides: ParseOverrides) => void;
  /** An introduction above the form. */
  children?: ReactNode;
}

export function getMappingTitle({ source }: ImportDraft): string {
  return source.format === 'csv' ? 'Match the columns' : 'Fix dates and signs';
}

export function MappingScreen({
  draft,
  header,
  secondaryAction,
  isSubmitting,
  onSubmit,
  children,
}: MappingScreenProps): ReactNode {
  const { format, content } = draft.source;
  const [corrections, setCorrections] = useState<Corrections>(draft.overrides);
  const overrides = toParseOverrides(corrections);
  const { data: preview, isError } = useDraftPreview(draft, overrides);
  const mapping = corrections.columnMapping ?? preview?.statement.columnMapping;
  const firstRow = preview?.rows[0];

  function addCorrections(changes: Corrections): void {
    setCorrections({ ...corrections, ...changes });
  }

  const submitAction = {
    label: format === 'csv' ? 'Use these columns' : 'Use this reading',
    disabled: overrides === null || isError,
    isLoading: isSubmitting,
    onPress: () => overrides && onSubmit(overrides),
  };
  const footer = secondaryAction ? (
    <ButtonPair primary={submitAction} secondary={secondaryAction} />
  ) : (
    <Button {...submitAction} />
  );
  const resetAction = { label: 'Reset', onPress: () => setCorrections({}) };
  return (
    <Screen header={header} footer={footer}>
      {children}
      {format === 'csv' && (mapping || isError) && (
        <ColumnCard
          columns={content.columns}
          mapping={mapping ?? {}}
          onChange={(columnMapping) => addCorrections({ columnMapping })}
        />
      )}
      {preview?.statement.dateReading && (
        <DateOrderChoice
          reading={preview.statement.dateReading}
          onChange={(dateOrder) => addCorrections({ dateOrder })}
        />
      )}
      {firstRow && (
        <SignChoice
          row={firstRow}
          onFlip={() => addCorrections({ flipSigns: !preview.overrides.flipSigns })}
        />
      )}
      <Section title="Preview" action={isEmpty(corrections) ? undefined : resetAction}>
        <MappingPreview
          preview={preview}
          isIncomplete={overrides === null || (isError && !mapping)}
          isError={isError}
        />
      </Section>
      {format === 'pdf' && (
        <Banner
          tone="neutral"
          title="Still wrong?"
          message="Export CSV from your bank instead. Its columns can be matched by hand."
        />
      )}
    </Screen>
  );
}
