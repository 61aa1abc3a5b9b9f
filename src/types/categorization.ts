/** What a phrase does in a transaction description. */
export type WordingRole =
  /** Bank boilerplate before the merchant: `card payment`. */
  | 'prefix'
  /** A prefix that a date and a city follow, before the merchant: `paiement psc`. */
  | 'cityPrefix'
  /** Boilerplate only when more boilerplate follows: `online`. */
  | 'qualifier'
  /** Links a prefix to the merchant: `to`. */
  | 'preposition'
  /** A payment processor or wallet before the merchant: `sumup`. */
  | 'processor'
  /** A merchant that also bills for other merchants: `google`. */
  | 'platform'
  /** Starts a memo that comes before the counterparty: `receipt ref`. */
  | 'leadingMemo'
  /** Ends a `leadingMemo`: `from`. */
  | 'memoEnd'
  /** Labels the merchant's field in a structured description: `naam`. */
  | 'nameLabel'
  /** Starts the details after the merchant: `ref`. */
  | 'terminator'
  /** `ltd`. */
  | 'legalForm'
  /** Stays upper case in a name: `atm`. */
  | 'acronym'
  /** Stays lower case inside a name, and never ends one: `of`. */
  | 'particle'
  /** Ends a business name and says nothing about its trade: `house`. */
  | 'businessNoun'
  /** Follows a chain's name without making it another business: `store`. */
  | 'outlet'
  /** A trade that changes a chain's category: `fuel` at a supermarket. */
  | 'department'
  /** What was paid for, before or after the merchant: `rent`. */
  | 'purpose'
  | 'month'
  /** Makes the previous word an address: `road`. */
  | 'street'
  | 'city'
  /** A country or state: `gbr`, `ny`. */
  | 'territory'
  | 'salary'
  /** An inflow that is neither a salary nor a refund: `dividend`. */
  | 'income'
  /** A payment method that employers use and shops do not refund by: `bacs`. */
  | 'bankCredit'
  | 'refund'
  /** A debit card transaction, which as an inflow is a refund: `card payment`. */
  | 'cardTransaction'
  | 'interest'
  /** A fee that only a bank charges: `overdraft fee`. */
  | 'bankFee'
  /** A fee that anybody may charge: `fee`. */
  | 'fee'
  | 'cash'
  /** A transfer to or from anybody: `standing order`. */
  | 'transfer'
  /** A transfer between the user's accounts: `internal transfer`. */
  | 'ownTransfer'
  /** An own transfer on an inflow, but only the paying account on an outflow: `from checking`. */
  | 'sourceAccount'
  /** The user's account when the description also has `transfer` wording: `pot`. */
  | 'ownAccount'
  /** A credit card repayment, as either account prints it: `payment thank you`. */
  | 'cardRepayment'
  /** A loan instalment, which is spend despite transfer or interest wording: `home loan`. */
  | 'loanPayment'
  /** A repayment when it is an inflow on a card: `payment`. */
  | 'payment'
  /** Starts a note on the amount, which cancels every later phrase: `exchange rate`. */
  | 'footnote'
  /** Cancels the shorter phrases inside it: `interest free`. */
  | 'neutral';

export type WordingLists = Partial<Record<WordingRole, string[]>>;

/** The keys are built-in category IDs. */
export type EntriesByCategory = Record<string, string[]>;

export interface LanguageData {
  /** The regions whose banks print this language. */
  regionCodes: string[];
  wording: WordingLists;
  keywords: EntriesByCategory;
  /** Vague words, which apply only when no entry of `keywords` matches: `market`. */
  weakKeywords: EntriesByCategory;
}

/** The keys are ISO 3166 region codes and `WORLDWIDE`. */
export type MerchantsByRegion = Record<string, EntriesByCategory>;
