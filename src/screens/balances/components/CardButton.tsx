import type { ComponentProps } from 'react';

import { Button } from '@/components/common/Button';

/** One of the equally wide buttons in a card's bottom row. */
export function CardButton(buttonProps: ComponentProps<typeof Button>) {
  return <Button size="compact" variant="secondary" className="flex-1 px-2" {...buttonProps} />;
}
