import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { selectNewBadges } from '../../store/selectors/gameSelectors';
import { badgeNoticeDismissed } from '../../store/slices/gameSlice';
import { colors } from '../../theme/tokens';
import { BadgeFrame } from '../ui/BadgeFrame';
import { BADGE_COLORS } from './badgeColors';
import { RewardBanner } from './RewardBanner';

/** One banner for all unseen badges. A further badge restarts its timeout. */
export const BadgeBanner = (): ReactElement | null => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const maxFrameCount = useIsNarrow() ? 1 : 3;
  const badges = useAppSelector(selectNewBadges);
  const [firstBadge, ...otherBadges] = badges;
  if (!firstBadge) {
    return null;
  }
  return (
    <RewardBanner
      key={badges.length}
      leading={badges.slice(0, maxFrameCount).map(({ id, icon, category }) => (
        <BadgeFrame
          key={id}
          icon={icon}
          color={BADGE_COLORS[category]}
          scale={2}
        />
      ))}
      color={colors.points}
      title={t('game.badgeNotice.title', { count: badges.length })}
      message={t('game.badgeNotice.message', {
        count: badges.length,
        title: t(firstBadge.title),
        otherCount: otherBadges.length,
      })}
      onTimeout={() => dispatch(badgeNoticeDismissed())}
    />
  );
};
