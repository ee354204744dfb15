import type { ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors } from '../../theme/tokens';
import { BodyText } from './BodyText';

interface ErrorTextProps {
  message: string;
}

export const ErrorText = ({ message }: ErrorTextProps): ReactElement => {
  useAnnouncement(message);
  return (
    <BodyText role="alert" size={13} color={colors.delete}>
      {message}
    </BodyText>
  );
};
