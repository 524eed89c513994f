import { Children, Fragment, isValidElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

export function Card({ className, ...viewProps }: ViewProps) {
  return (
    <View
      className={twMerge('rounded-3xl border border-divider bg-surface p-4', className)}
      {...viewProps}
    />
  );
}

/** A card of rows with a divider between them. */
export function ListCard({ className, children, ...viewProps }: ViewProps) {
  return (
    <Card className={twMerge('py-0', className)} {...viewProps}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View className="h-px bg-divider" />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

interface CardSliceProps extends ViewProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualized list. Consecutive slices look like one `ListCard`. */
export function CardSlice({ isFirst, isLast, className, children, ...viewProps }: CardSliceProps) {
  return (
    <View
      className={twMerge(
        'border-x border-divider bg-surface px-4',
        isFirst && 'rounded-t-3xl border-t',
        // FlashList ignores a 1-point height change, so padding matches the last row's border.
        isLast ? 'rounded-b-3xl border-b' : 'pb-px',
        className,
      )}
      {...viewProps}
    >
      {!isFirst && <View className="h-px bg-divider" />}
      {children}
    </View>
  );
}
