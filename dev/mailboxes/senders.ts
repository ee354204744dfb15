import type { UnsubscribeKind } from '../fakeGoogle/mailbox/types';
import { getCyclicItem } from './getCyclicItem';
import {
  FORUM,
  PHOTOS,
  SOCIAL,
  SUPPORT,
  UKRAINIAN_CLUB,
} from './topics/community';
import {
  ARABIC_SHOP,
  DEALS,
  EVENTS,
  FOOD,
  GERMAN_SHOP,
  JAPANESE_SHOP,
  TRAVEL,
} from './topics/promotions';
import {
  ALERTS,
  APPOINTMENTS,
  BILLS,
  GAMES,
  HABITS,
  LIBRARY,
  NEWS,
  ORDERS,
  SECURITY,
} from './topics/updates';
import type { Sender, Topic } from './types';

type SenderRow = [
  names: string | string[],
  address: string,
  topic: Topic,
  unsubscribe?: UnsubscribeKind,
];

type TradeRow = [
  name: string,
  localPart: string,
  topic: Topic,
  unsubscribe?: UnsubscribeKind,
];

/** By rank. Three addresses are that of a larger sender with a prefix. */
const TOP_SENDERS: SenderRow[] = [
  ['MegaMart Deals', 'deals@megamart.example', DEALS, 'one-click'],
  ['The Morning Kettle', 'news@kettle.example', NEWS, 'one-click'],
  ['Pixel Weekly', 'hello@pixelweekly.example', GAMES, 'one-click'],
  ['Chatterbox', 'notify@chatterbox.example', SOCIAL, 'web'],
  ['Skyline Air', 'trips@skyline.example', TRAVEL, 'one-click'],
  ['Noodle Dash', 'offers@noodledash.example', FOOD, 'mailto'],
  ['Parcel Pigeon', 'track@parcelpigeon.example', ORDERS],
  ['Stride Club', 'coach@strideclub.example', HABITS, 'one-click'],
  ['Fern & Field', 'shop@fernandfield.example', DEALS, 'web'],
  [
    ['Trail Walkers via Porchlight', 'Elm Street via Porchlight'],
    'groups@porchlight.example',
    SOCIAL,
    'one-click',
  ],
  ['Harbor Bank', 'statements@harborbank.example', BILLS],
  ['City Library', 'notices@citylibrary.example', LIBRARY],
  ['Elm Court Lettings', 'repairs@elmcourt.example', SUPPORT],
  ['Silver Grain Photo Lab', 'lab@silvergrain.example', PHOTOS],
  ['こもれび書店', 'info@komorebi.example', JAPANESE_SHOP, 'one-click'],
  ['Starlight Cinema', 'tickets@starlight.example', EVENTS, 'web'],
  ['Nestfinder', 'alerts@nestfinder.example', ALERTS, 'one-click'],
  ['Community Garden', 'list@greenplots.example', FORUM, 'mailto'],
  ['Cloudberry Drive', 'account@cloudberry.example', SECURITY],
  ['Brightside Dental', 'desk@brightside.example', APPOINTMENTS],
  ['سوق الياسمين', 'offers@yasmin.example', ARABIC_SHOP, 'one-click'],
  ['Voltwise Energy', 'billing@voltwise.example', BILLS],
  ['Rösterei Morgengrün', 'post@morgengruen.example', GERMAN_SHOP, 'web'],
  ['Wanderloft', 'stays@wanderloft.example', TRAVEL, 'one-click'],
  ['Kettle Payments', 'payments-news@kettle.example', BILLS],
  ['Lingo Parrot', 'practice@lingoparrot.example', HABITS, 'one-click'],
  ['Книжковий клуб «Ліхтар»', 'club@likhtar.example', UKRAINIAN_CLUB, 'mailto'],
  ['Ladder Jobs', 'matches@ladderjobs.example', ALERTS, 'one-click'],
  ['Sock Drawer', 'hi@sockdrawer.example', DEALS, 'one-click'],
  ['Slow Sunday', 'letters@slowsunday.example', NEWS, 'mailto'],
  ['Skyline Air Receipts', 'business.trips@skyline.example', BILLS],
  ['MegaMart Orders', 'my-deals@megamart.example', ORDERS],
];

// The three lengths (37, 25 and 22) are coprime, so cycling through the lists
// together yields 20,350 different senders.
const NAME_PREFIXES = `Maple Copper Willow Amber Stone Clover Birch Silver Hazel
  River Cedar Honey Frost Juniper Lark Moss North Oak Pebble Quill Raven Sage
  Thistle Wren Alder Bramble Cinder Dove Ember Fox Golden Heather Iron Linden
  Mill Otter Pine`.split(/\s+/);

const NAME_SUFFIXES = `wood field brook gate haven ridge dale ford bury crest
  view bank well side port bridge moor wick ton leaf hill shore vale croft
  mere`.split(/\s+/);

const TRADES: TradeRow[] = [
  ['Outfitters', 'hello', DEALS, 'one-click'],
  ['Gazette', 'newsletter', NEWS, 'one-click'],
  ['Kitchen', 'table', FOOD, 'web'],
  ['Books', 'orders', ORDERS],
  ['Travel', 'explore', TRAVEL, 'one-click'],
  ['Opticians', 'reception', APPOINTMENTS],
  ['Theater', 'boxoffice', EVENTS, 'mailto'],
  ['Insurance', 'billing', BILLS],
  ['Neighbors', 'updates', SOCIAL, 'one-click'],
  ['Fitness', 'team', HABITS, 'one-click'],
  ['Home', 'offers', DEALS, 'web'],
  ['Realty', 'listings', ALERTS, 'one-click'],
  ['Pizza', 'slice', FOOD, 'one-click'],
  ['Studio', 'prints', PHOTOS],
  ['Hardware', 'no-reply', ORDERS],
  ['Games', 'play', GAMES, 'one-click'],
  ['Vets', 'bookings', APPOINTMENTS],
  ['Cloud', 'security', SECURITY],
  ['Review', 'editors', NEWS, 'mailto'],
  ['Market', 'club', DEALS, 'one-click'],
  ['Gardeners', 'members', FORUM, 'mailto'],
  ['Hotels', 'rewards', TRAVEL, 'web'],
];

const buildSenderRow = (index: number): SenderRow => {
  const brand =
    getCyclicItem(NAME_PREFIXES, index) + getCyclicItem(NAME_SUFFIXES, index);
  const [trade, localPart, topic, unsubscribe] = getCyclicItem(TRADES, index);
  const address = `${localPart}@${brand}-${trade}.example`.toLowerCase();
  return [`${brand} ${trade}`, address, topic, unsubscribe];
};

/** `rank` starts at 1, for the sender with the most messages. */
export const getSender = (rank: number): Sender => {
  const [names, address, topic, unsubscribe] =
    TOP_SENDERS[rank - 1] ?? buildSenderRow(rank);
  return { names: [names].flat(), address, topic, unsubscribe };
};
