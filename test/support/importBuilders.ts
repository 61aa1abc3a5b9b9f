import { createCategorizer } from '@/domain/categorization/createCategorizer';
import { applySectionPlan } from '@/domain/statements/import/applySectionPlan';
import { getRowDateRange } from '@/domain/statements/import/createSections';
import { planSection } from '@/domain/statements/import/planSection';
import { createRowHasher } from '@/domain/statements/import/rowHash';
import { skipCheckpoint } from '@/utils/chunks';
import { buildAccount, buildSnapshot } from './builders';

let idCount = 0;

function generateId() {
  idCount += 1;
  return `id-${idCount}`;
}

export function buildBankProfile(overrides = {}) {
  return {
    bankId: 'monzo',
    displayName: 'Monzo',
    countries: ['GB'],
    currency: 'GBP',
    ...overrides,
  };
}

export function buildRow(overrides = {}) {
  return { date: '2026-11-10', description: 'COSTA COFFEE', amount: '-3.85', ...overrides };
}

/** One account's rows in a November 2026 statement. */
export function buildSection({
  rows = [buildRow()],
  format = 'csv',
  layoutKey = 'layout',
  bankProfile = buildBankProfile(),
  printedPeriod = { start: '2026-11-01', end: '2026-11-30' },
  ...overrides
} = {}) {
  return {
    origin: { fileName: `statement.${format}`, format, layoutKey, bankProfile },
    currency: null,
    accountType: null,
    lastFourDigits: null,
    printedPeriod,
    period: printedPeriod ?? getRowDateRange(rows),
    openingBalance: null,
    closingBalance: null,
    reconciliation: { status: 'unavailable' },
    rows: rows.map(createRowHasher(format)),
    ...overrides,
  };
}

export function planImport(
  snapshot,
  section,
  { account = buildAccount(), forcedHashes = [] } = {},
) {
  return planSection(
    snapshot,
    section,
    { account, forcedHashes: new Set(forcedHashes) },
    { categorizeRow: createCategorizer(snapshot, 'GB'), generateId, checkpoint: skipCheckpoint },
  );
}

export async function importSection(snapshot, section, choices = {}) {
  return applySectionPlan(snapshot, await planImport(snapshot, section, choices), {
    categorizeRow: createCategorizer(snapshot, 'GB'),
    importedAt: '2026-12-02T09:00:00.000Z',
  });
}

/** Imports `sections` in order into the default account of an empty snapshot. */
export async function importSections(...sections) {
  let snapshot = buildSnapshot();
  for (const section of sections) {
    snapshot = await importSection(snapshot, section);
  }
  return snapshot;
}
