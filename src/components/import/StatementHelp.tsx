import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  Banner,
  Button,
  IconBadge,
  ListRow,
  Sheet,
  type SheetVisibilityProps,
} from '@/components/ui';

export const STATEMENT_HELP_TITLE = 'How do I get a statement?';

const STEPS = [
  {
    icon: 'phone-portrait-outline',
    title: '1. Open your banking app',
    subtitle: 'Choose an account, then look for Statements, Documents or Export.',
  },
  {
    icon: 'calendar-outline',
    title: '2. Pick the dates and a format',
    subtitle: 'Three months or more is best. Choose CSV if it is offered, otherwise PDF.',
  },
  {
    icon: 'folder-open-outline',
    title: '3. Save it to your phone',
    subtitle: 'Tap Save to Files or Download, then come back and import it.',
  },
] as const;

export function StatementHelpSheet(props: SheetVisibilityProps): ReactNode {
  return (
    <Sheet
      {...props}
      title={STATEMENT_HELP_TITLE}
      footer={<Button label="Got it" onPress={props.onClose} />}
    >
      <View>
        {STEPS.map(({ icon, ...text }) => (
          <ListRow key={icon} {...text} leading={<IconBadge icon={icon} shape="square" />} />
        ))}
      </View>
      <Banner
        tone="neutral"
        title="No export in the app?"
        message="Your bank's website usually has one. Photos and scans can't be read."
      />
    </Sheet>
  );
}

export function StatementHelpRow(): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        title={STATEMENT_HELP_TITLE}
        subtitle="Three steps in your banking app"
        leading={<IconBadge icon="help-circle-outline" shape="square" />}
        onPress={() => setIsSheetVisible(true)}
      />
      <StatementHelpSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
