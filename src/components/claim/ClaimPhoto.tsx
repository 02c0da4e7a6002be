import type { ComponentProps } from 'react';
import { buildAuthorizationHeaders } from '../../services/api/httpClient';
import { useAppSelector } from '../../store/hooks';
import { Photo } from '../common/Photo';

/** A stored photo, which the API serves only with the session's token. */
export function ClaimPhoto(props: ComponentProps<typeof Photo>) {
  const accessToken = useAppSelector(state => state.session.accessToken);
  // The key loads the photo again after a new sign-in.
  return (
    accessToken && <Photo key={accessToken} headers={buildAuthorizationHeaders(accessToken)} {...props} />
  );
}
