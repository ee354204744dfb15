import type { ReactElement } from 'react';
import { ListRow, type ListRowProps } from '../../../components/ui/ListRow';
import { PixelText } from '../../../components/ui/PixelText';
import { calculatePoints } from '../../../game/points';
import { ACTION_STYLES, type IconName } from '../../../theme/actionStyles';
import { colors } from '../../../theme/tokens';
import type { ActionType } from '../../../types/action';
import { formatPoints } from '../../../utils/formatNumber';

interface ChoiceRowProps
  extends Pick<ListRowProps, 'title' | 'subtitle' | 'onPress'> {
  type: ActionType;
  messageCount: number;
  icon?: IconName;
}

/** An action in the sender sheet, with the points that it earns. */
export const ChoiceRow = ({
  type,
  messageCount,
  icon = ACTION_STYLES[type].icon,
  ...rowProps
}: ChoiceRowProps): ReactElement => (
  <ListRow
    {...rowProps}
    icon={icon}
    iconColor={ACTION_STYLES[type].color}
    trailing={
      <PixelText size={10} color={colors.points}>
        {formatPoints(calculatePoints(type, messageCount))}
      </PixelText>
    }
  />
);
