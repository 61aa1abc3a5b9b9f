import isEmpty from 'lodash/isEmpty';
import { useState, type ReactNode } from 'react';
import { Banner, Button, Screen, Section } from '@/components/ui';
import { toParseOverrides, type Corrections } from '@/domain/statements/import/corrections';
import { useDraftPreview } from '@/hooks/useImportReview';
import type { ImportDraft } from '@/services/import/importReview';
import type { ParseOverrides } from '@/types/parsedStatement';
import { formatCount } from '@/utils/text';
import { FooterActions } from '../FooterActions';
import { PreviewRows } from '../PreviewRows';
import { ColumnCard } from './ColumnCard';
import { DateOrderChoice, SignChoice } from './ReadingChoices';

interface MappingScreenProps {
  draft: ImportDraft;
  header: ReactNode;
  secondaryAction?: { label: string; onPress: () => void };
  isSubmitting?: boolean;
  onSubmit: (overrides: ParseOverrides) => void;
}

const PREVIEW_ROW_COUNT = 5;

export function getMappingTitle({ source }: ImportDraft): string {
  return source.format === 'csv' ? 'Match the columns' : 'Fix dates and signs';
}

export function MappingScreen({
  draft,
  header,
  secondaryAction,
  isSubmitting,
  onSubmit,
}: MappingScreenProps): ReactNode {
  const { format, content } = draft.source;
  const [corrections, setCorrections] = useState<Corrections>(draft.overrides);
  const overrides = toParseOverrides(corrections);
  const { data: preview, isError } = useDraftPreview(draft, overrides);
  const isUnreadable = overrides === null || isError;
  const firstRow = preview?.rows[0];
  const unreadableRows = preview?.statement.skippedRows.filter((row) => row.reason !== 'pending');

  function addCorrections(changes: Corrections): void {
    setCorrections({ ...corrections, ...changes });
  }

  const submitAction = {
    label: format === 'csv' ? 'Use these columns' : 'Use this reading',
    disabled: isUnreadable,
    isLoading: isSubmitting,
    onPress: () => overrides && onSubmit(overrides),
  };
  const footer = secondaryAction ? (
    <FooterActions primary={submitAction} secondary={secondaryAction} />
  ) : (
    <Button {...submitAction} />
  );
  const resetAction = { label: 'Reset', onPress: () => setCorrections({}) };
  return (
    <Screen header={header} footer={footer}>
      {format === 'csv' && (
        <ColumnCard
          columns={content.columns}
          mapping={corrections.columnMapping ?? preview?.statement.columnMapping ?? {}}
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
        {preview && <PreviewRows rows={preview.rows.slice(0, PREVIEW_ROW_COUNT)} />}
        {isUnreadable && (
          <Banner
            tone="primary"
            title="No rows can be read yet"
            message="Choose the columns that hold the date, the description and the amount."
          />
        )}
      </Section>
      {unreadableRows && unreadableRows.length > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(unreadableRows.length, 'row')} can't be read this way`}
        />
      )}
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
