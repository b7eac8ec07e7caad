import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { pageStyles } from './pageStyles';
import { usePullToRefresh } from './usePullToRefresh';

type Props = { onRefresh?: () => unknown; children: ReactNode };

export const ScrollBody = ({ onRefresh, children }: Props) => (
  <ScrollView
    // A page of plain text has nothing else that would let a keyboard scroll it.
    tabIndex={0}
    keyboardShouldPersistTaps="handled"
    refreshControl={usePullToRefresh(onRefresh)}
    contentContainerStyle={pageStyles.content}
  >
    {children}
  </ScrollView>
);
