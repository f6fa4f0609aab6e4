import { Children, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { ListCell } from './ListCell';

/** A card with one row for each child element, and dividers between them. */
export function ListCard({ children, ...viewProps }: ViewProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View {...viewProps}>
      {rows.map((row, index) => (
        <ListCell
          key={row.key}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
        >
          {row}
        </ListCell>
      ))}
    </View>
  );
}
