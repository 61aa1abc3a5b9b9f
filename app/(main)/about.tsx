import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import {
  EmptyState,
  ListCard,
  ListRow,
  Screen,
  ScreenHeader,
  Section,
  ValueRow,
} from '@/components/ui';

const CREDITS = [
  { title: 'Name Suggestion Index', subtitle: 'Shop and brand names · BSD 3-Clause licence' },
  { title: 'PDF.js', subtitle: 'Reads PDF statements · Apache 2.0 licence' },
  { title: 'Unicode CLDR', subtitle: 'Currency names and symbols · Unicode licence' },
  { title: 'Inter', subtitle: 'Typeface · SIL Open Font Licence 1.1' },
  { title: 'Ionicons', subtitle: 'Icons · MIT licence' },
];

export default function AboutScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader overline="Pocketfold" title="About" navigation="back" />}>
      <EmptyState
        icon="lock-closed"
        title="Your money stays on your phone"
        message="No account, no server, no tracking and no cloud backups. Your data leaves only in a file that you share."
      />
      <ListCard>
        <ValueRow
          label="Version"
          value={Constants.expoConfig?.version ?? ''}
          placeholder="Unknown"
        />
      </ListCard>
      <Section title="Credits">
        <ListCard>
          {CREDITS.map((credit) => (
            <ListRow key={credit.title} accessible {...credit} />
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
}
