import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ErrorNotice } from '../common/ErrorNotice';
import { SectionHeader } from '../common/headers';

interface Props<Data> {
  /** Shown until there is data. */
  title: string;
  query: { data?: Data; error?: unknown; isFetching: boolean; refetch: () => unknown };
  skeleton: ReactElement;
  children: (data: Data) => ReactElement;
}

/** Each section loads and fails by itself, so that one failed request leaves the others on screen. */
export function HomeSection<Data>({ title, query, skeleton, children }: Props<Data>) {
  if (query.data) {
    return children(query.data);
  }
  return (
    <View>
      <SectionHeader title={title} />
      {query.error && !query.isFetching ? (
        <ErrorNotice error={query.error} onRetry={query.refetch} />
      ) : (
        skeleton
      )}
    </View>
  );
}
