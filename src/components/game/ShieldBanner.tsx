import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ShieldEvent } from '../../game/streak';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { shieldNoticeDismissed } from '../../store/slices/gameSlice';
import { colors } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { RewardBanner } from './RewardBanner';

interface ShieldBannerProps {
  event: ShieldEvent;
}

export const ShieldBanner = ({ event }: ShieldBannerProps): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const icon = event === 'earned' ? 'shield-plus' : 'shield-check';
  return (
    <RewardBanner
      key={event}
      leading={<Icon name={icon} size={28} color={colors.archive} />}
      color={colors.archive}
      title={t(`game.shieldNotice.${event}.title`)}
      message={t(`game.shieldNotice.${event}.message`)}
      onTimeout={() => dispatch(shieldNoticeDismissed())}
    />
  );
};
