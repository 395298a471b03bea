import type { ReactNode } from 'react';
import { View } from './primitives';
import { PageTitle } from './screen';
import { useTextScale } from './text-size';

interface PageHeaderProps {
  picture: ReactNode;
  title: string;
  /** A few facts under the name. */
  children?: ReactNode;
}

/** Who a page is about. With large text, the words move below the picture. */
export function PageHeader({ picture, title, children }: PageHeaderProps) {
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 14 }}>
      {picture}
      <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: 150 * useTextScale(), gap: 2 }}>
        <PageTitle>{title}</PageTitle>
        {children}
      </View>
    </View>
  );
}
