import { ScreenContent } from '../common/Screen';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { VehicleListSkeleton } from '../vehicle/VehicleListSkeleton';

export function AuctionDetailSkeleton() {
  return (
    <ScreenContent>
      <Skeleton>
        <SkeletonBlock width="45%" height={14} />
        <SkeletonBlock width="80%" height={36} />
        <SkeletonBlock height={180} />
        <SkeletonBlock width="40%" height={32} />
      </Skeleton>
      <VehicleListSkeleton />
    </ScreenContent>
  );
}
