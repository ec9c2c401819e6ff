import { Children, Fragment, isValidElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { joinClasses } from '@/utils/joinClasses';

export function Divider() {
  return <View className="h-px bg-line" />;
}

/** A rounded container that puts a divider between its children. */
export function Group({ children, className, ...view }: ViewProps) {
  return (
    <View
      className={joinClasses('overflow-hidden rounded-group bg-group', className)}
      style={{ borderCurve: 'continuous' }}
      {...view}
    >
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
