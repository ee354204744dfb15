import { defineBadges } from './badgeDefinition';

/** In display order. Ids are stored with earned badges, so they never change. */
export const BADGE_CATALOG = [
  ...defineBadges('milestones', 'cleanedCount', [
    { id: 'firstSweep', icon: 'broom', threshold: 1 },
    { id: 'warmedUp', icon: 'flag', threshold: 50 },
    { id: 'slayer', icon: 'sword', threshold: 250 },
    { id: 'liftoff', icon: 'rocket-launch', threshold: 1000 },
    { id: 'siege', icon: 'castle', threshold: 2500 },
    { id: 'worldTour', icon: 'earth', threshold: 5000 },
    { id: 'summit', icon: 'image-filter-hdr', threshold: 10000 },
    { id: 'deepSpace', icon: 'orbit', threshold: 20000 },
  ]),
  ...defineBadges('milestones', 'doneActionCount', [
    { id: 'cardShark', icon: 'shark-fin', threshold: 100 },
    { id: 'highRoller', icon: 'dice-multiple', threshold: 500 },
    { id: 'arcadeLegend', icon: 'space-invaders', threshold: 2500 },
  ]),
  ...defineBadges('streaks', 'longestStreak', [
    { id: 'kindling', icon: 'fire', threshold: 3 },
    { id: 'fullWeek', icon: 'campfire', threshold: 7 },
    { id: 'torchbearer', icon: 'torch', threshold: 14 },
    { id: 'eruption', icon: 'volcano', threshold: 30 },
    { id: 'solar', icon: 'weather-sunny', threshold: 60 },
    { id: 'comet', icon: 'meteor', threshold: 100 },
    { id: 'supernova', icon: 'flare', threshold: 200 },
  ]),
  ...defineBadges('streaks', 'consumedShieldCount', [
    { id: 'closeCall', icon: 'lifebuoy', threshold: 1 },
  ]),
  ...defineBadges('streaks', 'shieldCount', [
    { id: 'fullArmor', icon: 'shield-star', threshold: 3 },
  ]),
  ...defineBadges('streaks', 'activeDayCount', [
    { id: 'regular', icon: 'coffee', threshold: 25 },
    { id: 'evergreen', icon: 'pine-tree', threshold: 150 },
  ]),
  ...defineBadges('speed', 'oneMinuteActionCount', [
    { id: 'quickStart', icon: 'run-fast', threshold: 5 },
    { id: 'jackrabbit', icon: 'rabbit', threshold: 10 },
    { id: 'turbo', icon: 'speedometer', threshold: 20 },
    { id: 'lightning', icon: 'lightning-bolt', threshold: 30 },
  ]),
  ...defineBadges('speed', 'fiveMinuteActionCount', [
    { id: 'pacesetter', icon: 'bike-fast', threshold: 25 },
    { id: 'speedrun', icon: 'timer', threshold: 50 },
    { id: 'photoFinish', icon: 'flag-checkered', threshold: 75 },
    { id: 'warpDrive', icon: 'ufo', threshold: 100 },
  ]),
  ...defineBadges('speed', 'fiveMinuteCleanedCount', [
    { id: 'tailwind', icon: 'weather-windy', threshold: 100 },
    { id: 'twister', icon: 'weather-tornado', threshold: 500 },
    { id: 'hurricane', icon: 'weather-hurricane', threshold: 1000 },
  ]),
  ...defineBadges('mastery', 'donePoints', [
    { id: 'apprentice', icon: 'school', threshold: 250 },
    { id: 'tactician', icon: 'chess-knight', threshold: 1000 },
    { id: 'virtuoso', icon: 'violin', threshold: 3000 },
    { id: 'grandmaster', icon: 'chess-queen', threshold: 8000 },
    { id: 'immortal', icon: 'infinity', threshold: 20000 },
  ]),
  ...defineBadges('mastery', 'archivedCount', [
    { id: 'librarian', icon: 'bookshelf', threshold: 500 },
    { id: 'curator', icon: 'bank', threshold: 5000 },
  ]),
  ...defineBadges('mastery', 'deletedCount', [
    { id: 'shredder', icon: 'shredder', threshold: 500 },
  ]),
  ...defineBadges('mastery', 'trashMegabytes', [
    { id: 'featherweight', icon: 'feather', threshold: 100 },
  ]),
  ...defineBadges('mastery', 'keepActionCount', [
    { id: 'treasurer', icon: 'treasure-chest', threshold: 50 },
  ]),
  ...defineBadges('mastery', 'soloActionCount', [
    { id: 'sharpshooter', icon: 'bullseye-arrow', threshold: 250 },
  ]),
  ...defineBadges('bulk', 'bulkActionCount', [
    { id: 'combo', icon: 'layers-triple', threshold: 1 },
    { id: 'forklift', icon: 'forklift', threshold: 10 },
    { id: 'bulldozer', icon: 'bulldozer', threshold: 50 },
    { id: 'freightTrain', icon: 'train', threshold: 150 },
  ]),
  ...defineBadges('bulk', 'bulkActionSize', [
    { id: 'strike', icon: 'bowling', threshold: 25 },
    { id: 'heavyLifter', icon: 'weight-lifter', threshold: 100 },
    { id: 'bossFight', icon: 'skull', threshold: 200 },
    { id: 'kaboom', icon: 'bomb', threshold: 300 },
  ]),
  ...defineBadges('bulk', 'bulkCleanedCount', [
    { id: 'truckload', icon: 'dump-truck', threshold: 500 },
    { id: 'landslide', icon: 'landslide', threshold: 3000 },
    { id: 'tidalWave', icon: 'waves', threshold: 10000 },
  ]),
  ...defineBadges('unsubscribe', 'unsubscribeActionCount', [
    { id: 'cleanBreak', icon: 'content-cut', threshold: 1 },
    { id: 'noThanks', icon: 'hand-back-right', threshold: 5 },
    { id: 'ghosted', icon: 'ghost', threshold: 10 },
    { id: 'gatekeeper', icon: 'gate', threshold: 25 },
    { id: 'greatWall', icon: 'wall', threshold: 50 },
    { id: 'offTheGrid', icon: 'island', threshold: 100 },
  ]),
  ...defineBadges('unsubscribe', 'oneClickUnsubscribeCount', [
    { id: 'magicTouch', icon: 'auto-fix', threshold: 3 },
    { id: 'ninja', icon: 'ninja', threshold: 20 },
  ]),
  ...defineBadges('unsubscribe', 'unsubscribeCleanedCount', [
    { id: 'hush', icon: 'volume-off', threshold: 100 },
    { id: 'pestControl', icon: 'spray', threshold: 500 },
    { id: 'radioSilence', icon: 'radio-tower', threshold: 2500 },
  ]),
  ...defineBadges('accounts', 'hundredCleanedAccountCount', [
    { id: 'homeTurf', icon: 'home', threshold: 1 },
    { id: 'tagTeam', icon: 'handshake', threshold: 2 },
    { id: 'hatTrick', icon: 'hat-fedora', threshold: 3 },
  ]),
  ...defineBadges('accounts', 'connectedAccountCount', [
    { id: 'playerTwo', icon: 'gamepad-variant', threshold: 2 },
    { id: 'fullParty', icon: 'account-group', threshold: 3 },
  ]),
  ...defineBadges('accounts', 'cleanedAccountCount', [
    { id: 'sideQuest', icon: 'map-marker-path', threshold: 2 },
  ]),
  ...defineBadges('accounts', 'dailyAccountCount', [
    { id: 'doubleShift', icon: 'briefcase-clock', threshold: 2 },
    { id: 'ringmaster', icon: 'tent', threshold: 3 },
  ]),
  ...defineBadges('accounts', 'thousandCleanedAccountCount', [
    { id: 'stronghold', icon: 'chess-rook', threshold: 1 },
    { id: 'twinCities', icon: 'city-variant', threshold: 2 },
    { id: 'tripleCrown', icon: 'crown', threshold: 3 },
  ]),
  ...defineBadges('inboxZero', 'inboxZeroCount', [
    { id: 'zeroHero', icon: 'trophy', threshold: 1 },
    { id: 'freshAir', icon: 'leaf', threshold: 3 },
    { id: 'spotless', icon: 'shimmer', threshold: 5 },
    { id: 'zenGarden', icon: 'spa', threshold: 10 },
    { id: 'nirvana', icon: 'meditation', threshold: 25 },
    { id: 'absoluteZero', icon: 'snowflake', threshold: 50 },
  ]),
  ...defineBadges('inboxZero', 'inboxZeroStreak', [
    { id: 'encore', icon: 'repeat', threshold: 2 },
    { id: 'smoothSailing', icon: 'sail-boat', threshold: 5 },
    { id: 'flawless', icon: 'diamond-stone', threshold: 14 },
  ]),
  ...defineBadges('inboxZero', 'inboxZeroAccountCount', [
    { id: 'doubleZero', icon: 'glasses', threshold: 2 },
    { id: 'jackpot', icon: 'slot-machine', threshold: 3 },
  ]),
];

export type CatalogBadge = (typeof BADGE_CATALOG)[number];
