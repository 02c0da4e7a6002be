import { ErrorView } from '../common/ErrorView';
import { StackHeader } from '../common/headers';
import { Screen, ScreenContent } from '../common/Screen';
import { SearchVehiclesButton } from '../common/SearchVehiclesButton';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';

/** The loading and error state of a screen that knows nothing about its vehicle. */
export function VehiclePlaceholder({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  return (
    <Screen>
      <StackHeader />
      <ScreenContent>
        {error ? (
          <ErrorView error={error} onRetry={onRetry} notFoundAction={<SearchVehiclesButton />} />
        ) : (
          <Skeleton>
            <SkeletonBlock height={210} />
            <SkeletonBlock width="55%" height={14} />
            <SkeletonBlock width="80%" height={28} />
            <SkeletonBlock width="45%" height={16} />
            <SkeletonBlock height={172} />
            <SkeletonBlock height={58} />
          </Skeleton>
        )}
      </ScreenContent>
    </Screen>
  );
}
