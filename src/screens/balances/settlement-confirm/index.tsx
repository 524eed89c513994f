export function SettlementConfirmPrompt() {
  return null;
}
