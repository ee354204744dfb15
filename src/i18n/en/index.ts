import { accounts } from './accounts';
import { badges } from './badges';
import { common } from './common';
import { detail } from './detail';
import { drawer } from './drawer';
import { game } from './game';
import { history } from './history';
import { notices } from './notices';
import { onboarding } from './onboarding';
import { queue } from './queue';
import { settings } from './settings';
import { stats } from './stats';
import { swipe } from './swipe';
import { unsubscribe } from './unsubscribe';

export const en = {
  accounts,
  badges,
  common,
  detail,
  drawer,
  game,
  history,
  notices,
  onboarding,
  queue,
  settings,
  stats,
  swipe,
  unsubscribe,
};
