import { enterText, pressButton } from './actions';

/** Opens the form from the Expenses segment and fills it, without saving. */
export async function fillExpense(title: string, amountText: string): Promise<void> {
  await pressButton(/^Add expense$/);
  await enterText('Amount', amountText);
  await enterText('Title', title);
}

export async function addExpense(title: string, amountText: string): Promise<void> {
  await fillExpense(title, amountText);
  await pressButton('Save');
}
