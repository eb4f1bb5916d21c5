import type { ReactElement } from 'react';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';

export function FieldLabel({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="smallStrong" color="textSecondary">
      {text}
    </AppText>
  );
}

export function FieldHint({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="small" color="textSecondary">
      {text}
    </AppText>
  );
}

export function FieldErrorText({
  text,
}: {
  text?: string | null;
}): ReactElement | null {
  useAnnouncement(text);
  return text ? (
    <AppText role="alert" variant="smallStrong" color="danger">
      {text}
    </AppText>
  ) : null;
}
