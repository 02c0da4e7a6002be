import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Notice } from './Notice';

interface Props {
  tone?: 'danger' | 'warning';
  title?: string;
  message: string;
}

/** Explains why the user's action failed, and has the screen reader say it. */
export function FailureNotice({ tone = 'danger', title, message }: Props) {
  useAnnouncement([title, message].filter(Boolean).join(' '));
  return <Notice tone={tone} title={title} message={message} />;
}
