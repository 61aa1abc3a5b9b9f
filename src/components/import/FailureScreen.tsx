import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyState, Screen, Text, TextButton } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { StatementImportErrorCode } from '@/domain/statements/StatementImportError';
import { IMPORT_ERROR_WORDING } from './importErrorWording';
import { getDiscardLabel, ImportHeader, type QueuedFileProps } from './ImportHeader';
import { STATEMENT_HELP_TITLE, StatementHelpSheet } from './StatementHelp';

interface FailureScreenProps extends QueuedFileProps {
  fileName: string;
  /** Null for an unexpected error. */
  code: StatementImportErrorCode | null;
  onReplaceFile: () => void;
  /** Omitted when a column mapping cannot help. */
  onMatchColumns?: () => void;
}

export function FailureScreen({
  fileName,
  code,
  position,
  onDiscard,
  onReplaceFile,
  onMatchColumns,
}: FailureScreenProps): ReactNode {
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  const hasOtherFiles = position.fileCount > 1;
  const title = hasOtherFiles ? 'File not imported' : 'Nothing was imported';
  return (
    <Screen
      header={<ImportHeader title={title} position={position} />}
      footer={
        <>
          <Button label="Choose another file" onPress={onReplaceFile} />
          {hasOtherFiles && (
            <Button label={getDiscardLabel(position)} variant="secondary" onPress={onDiscard} />
          )}
        </>
      }
    >
      <View role="alert" style={styles.content}>
        <EmptyState tone="warning" {...IMPORT_ERROR_WORDING[code ?? 'unexpected']}>
          <View style={styles.links}>
            {onMatchColumns && (
              <TextButton label="Match the columns myself" onPress={onMatchColumns} />
            )}
            <TextButton label={STATEMENT_HELP_TITLE} onPress={() => setIsHelpVisible(true)} />
          </View>
        </EmptyState>
      </View>
      <Text variant="caption" color="onSurfaceVariant" align="center" style={styles.fileName}>
        {fileName}
      </Text>
      <StatementHelpSheet isVisible={isHelpVisible} onClose={() => setIsHelpVisible(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end' },
  links: { alignItems: 'center', marginTop: -SPACING.md },
  fileName: { flexGrow: 3 },
});
