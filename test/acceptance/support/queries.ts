import { screen, within } from '@testing-library/react-native';

/** Returns the texts that match `pattern`, in tree order. */
export function listTexts(pattern: RegExp): unknown[] {
  return screen.queryAllByText(pattern).flatMap(({ children }) => children);
}

/** Returns the button labels of the open sheet that has `title`. */
export function listSheetButtons(title: string): unknown[] {
  const sheet = screen.getAllByLabelText(title).find(({ props }) => props.role === 'dialog');
  if (!sheet) throw new Error(`no open sheet has title ${title}`);
  return within(sheet)
    .getAllByRole('button')
    .flatMap((button) => within(button).getByText(/./).children);
}
