import { ErrorView } from '../common/ErrorView';
import { ScreenContent } from '../common/Screen';
import { SearchVehiclesButton } from '../common/SearchVehiclesButton';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';

/** The loading and error state of a transport screen. */
export function TransportPlaceholder({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  return (
    <ScreenContent>
      {error ? (
        <ErrorView error={error} onRetry={onRetry} notFoundAction={<SearchVehiclesButton />} />
      ) : (
        <Skeleton>
          <SkeletonBlock height={180} />
          <SkeletonBlock height={106} />
          <SkeletonBlock height={180} />
        </Skeleton>
      )}
    </ScreenContent>
  );
}
