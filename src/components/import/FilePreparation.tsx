import isEmpty from 'lodash/isEmpty';
import { useState, type ReactNode } from 'react';
import { Banner } from '@/components/ui';
import { getImportErrorCode, isPasswordError } from '@/domain/statements/StatementImportError';
import { useImportPreparation } from '@/hooks/useImportPreparation';
import type { PickedFile } from '@/types/files';
import { FailureScreen } from './FailureScreen';
import { IMPORT_ERROR_WORDING } from './importErrorWording';
import { getDiscardLabel, ImportHeader, type QueuedFileProps } from './ImportHeader';
import { getMappingTitle, MappingScreen } from './mapping/MappingScreen';
import { PasswordScreen } from './PasswordScreen';
import { ProgressScreen } from './progress/ProgressScreen';

interface FilePreparationProps extends QueuedFileProps {
  file: PickedFile;
  onReplaceFile: () => void;
}

/** The screens that come before the review of `file`. */
export function FilePreparation({
  file,
  onReplaceFile,
  ...queueProps
}: FilePreparationProps): ReactNode {
  const { status, error, attemptKey, retry, skipModelStep } = useImportPreparation(file);
  const [isMappingRequested, setIsMappingRequested] = useState(false);
  const { position, onDiscard } = queueProps;
  const { draft } = status;
  const code = getImportErrorCode(error);
  const isCorrectable =
    draft !== null && (draft.source.format === 'csv' || !isEmpty(draft.overrides));

  if (!error) {
    return (
      <ProgressScreen {...queueProps} file={file} status={status} onSkipModelStep={skipModelStep} />
    );
  }
  if (isPasswordError(error)) {
    return (
      <PasswordScreen
        key={attemptKey}
        {...queueProps}
        fileName={file.name}
        isRetry={code === 'password-incorrect'}
        onSubmit={(password) => retry({ password })}
      />
    );
  }
  if (isCorrectable && (code === 'columns-not-found' || isMappingRequested)) {
    return (
      <MappingScreen
        draft={draft}
        header={<ImportHeader title={getMappingTitle(draft)} position={position} />}
        secondaryAction={{ label: getDiscardLabel(position), onPress: onDiscard }}
        onSubmit={(overrides) => retry({ correctedDraft: { ...draft, overrides } })}
      >
        <Banner
          tone="primary"
          icon="grid"
          title={IMPORT_ERROR_WORDING['columns-not-found'].title}
          message={`Match them once for ${file.name}, and files like it are read the same way.`}
        />
      </MappingScreen>
    );
  }
  return (
    <FailureScreen
      {...queueProps}
      fileName={file.name}
      code={code}
      onReplaceFile={onReplaceFile}
      onMatchColumns={isCorrectable ? () => setIsMappingRequested(true) : undefined}
    />
  );
}
