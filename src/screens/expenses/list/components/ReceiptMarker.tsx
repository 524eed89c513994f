export function ReceiptMarker(_props: { tripId: string; expenseId: string }) {
  return null;
}
