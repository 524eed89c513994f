import { screen } from '@testing-library/react-native';
import Animated from 'react-native-reanimated';

import { ROW_ANIMATION_DURATION_MS } from '@/components/layout/useRowAnimation';
import { buildExpense, buildRevision } from '@test/factories/records';

import { advanceTime, applyEvent } from './support/app';
import { openExpenseList } from './support/expenseList';

function countLayoutTransitions(): number {
  return screen.UNSAFE_getAllByType(Animated.View).filter(({ props }) => props.layout).length;
}

async function receiveExpense() {
  const { server, trip } = await openExpenseList([buildExpense()]);
  await advanceTime(ROW_ANIMATION_DURATION_MS);
  await applyEvent(() =>
    server.addRevisions(trip.id, { expenses: [buildRevision(buildExpense())] }),
  );
}

it('gives the date heading and both expenses a layout transition when an expense arrives', async () => {
  await receiveExpense();

  expect(countLayoutTransitions()).toBe(3);
});

it('removes the transitions afterwards, so that a recycled cell does not animate', async () => {
  await receiveExpense();

  await advanceTime(ROW_ANIMATION_DURATION_MS);

  expect(countLayoutTransitions()).toBe(0);
});
