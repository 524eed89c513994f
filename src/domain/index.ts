/** The money API. */
export { computeNetBalances, suggestTransfers } from './balances';
export { formatAmountMinor, parseAmountMinor } from './money';
export { splitByWeights, splitEvenly } from './splits';
export { buildUpiLink } from './upiLink';
