import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../theme/tokens';
import { PixelText } from './PixelText';

interface WordmarkProps {
  size?: 12 | 16 | 24;
}

export const Wordmark = ({ size = 16 }: WordmarkProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <PixelText
      accessibilityRole="header"
      allowFontScaling={false}
      size={size}
      color={colors.points}
      shadowColor={colors.titleShadow}
    >
      {t('common.appName')}
    </PixelText>
  );
};
