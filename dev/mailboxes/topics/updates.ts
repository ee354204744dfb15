import type { Topic } from '../types';

export const NEWS: Topic = {
  category: 'UPDATES',
  buttonLabel: 'Read the full issue',
  textsBySubject: {
    'Why night trains are back':
      'Good morning. Sleeper routes are selling out months ahead. Also today: a quieter leaf blower, and the town that banned billboards.',
    'The case for a shorter to-do list':
      'Researchers followed 400 office workers for a year. The ones who planned the least finished the most.',
    'What bees know about traffic':
      'A hive solves a routing problem every morning. City planners have started taking notes.',
    'Five things to read this weekend':
      'A lighthouse for sale, the history of the pencil, and three more long reads for a slow Saturday.',
    'The library that lends power drills':
      "Tool libraries have tripled in a decade. We spent a day behind the counter to see who's borrowing what.",
    '{month} in ten charts':
      'Rents, rainfall and the price of eggs. The month in numbers, with as few words as we could manage.',
    'Batteries made of salt?':
      "They're heavy, cheap and nearly ready. Here's what that could mean for your electricity bill.",
    'You asked, we answered':
      'This week: why bread goes stale, who names storms, and whether the close-door button does anything.',
    'A map of the quietest places':
      'Volunteers recorded silence in 30 countries. The winner is closer to a highway than you would guess.',
  },
};

export const GAMES: Topic = {
  category: 'UPDATES',
  buttonLabel: 'Press start',
  textsBySubject: {
    'Seven tiny games worth your lunch break':
      'Each takes under twenty minutes, and one of them is about sorting mail. We could not put it down.',
    'The cabinet that ate a million quarters':
      "How a two-person studio built the hardest arcade game of 1983, and why nobody's beaten it since.",
    'Free this week: a puzzle classic':
      'Claim it before Thursday and it is yours to keep. Bring graph paper.',
    'The best of {month}':
      'Our ten favorite releases, ranked after a long and mostly friendly argument.',
    'Speedrun record falls by 0.4 seconds':
      'It took eleven years and one very strange jump. We break the run down frame by frame.',
    'How to draw with 16 colors':
      'A short guide to palettes, dithering and knowing when a sprite is finished.',
  },
};

export const ORDERS: Topic = {
  category: 'UPDATES',
  buttonLabel: 'Track your order',
  textsBySubject: {
    'Order {number} is on its way':
      'Your parcel left our warehouse this morning and should arrive within two working days.',
    'Out for delivery':
      'Your driver is 14 stops away. Expect parcel {number} between 1 pm and 3 pm.',
    'Delivered: parcel {number}':
      'We left it in your safe place, behind the blue planter. A photo is on the tracking page.',
    'Thanks for your order':
      "We've received order {number} for {amount}. You'll hear from us again as soon as it ships.",
    'Your refund of {amount}':
      'Your return has arrived. The money should be back on your card in three to five days.',
    'Sorry we missed you':
      'Nobody was home, so parcel {number} is waiting at your local pickup point for seven days.',
  },
};

export const BILLS: Topic = {
  category: 'UPDATES',
  attachment: {
    filename: 'Statement-{number}.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 184_000,
  },
  textsBySubject: {
    'Your {month} statement is ready':
      'Your statement is attached. The balance of {amount} will be collected automatically, so there is nothing you need to do.',
    'Payment received, thank you':
      'We received your payment of {amount}. Receipt {number} is attached for your records.',
    'Invoice {number}':
      'Please find your invoice for {month} attached. The total of {amount} is due within 14 days.',
  },
};

export const HABITS: Topic = {
  category: 'UPDATES',
  buttonLabel: 'Open the app',
  textsBySubject: {
    'Your week in review':
      'You showed up on four days out of seven, which is {percent}% more than the week before. Nicely done.',
    "Don't lose your streak 🔥":
      "Five minutes is all it takes to keep it alive. You've got until midnight.",
    'New personal best!':
      'Yesterday was your strongest session so far. See how it compares with your first.',
    'We miss you':
      "It's been a few days. Start again with something short, and we'll pick up where you left off.",
    'The {month} challenge starts Monday':
      'Twenty days, ten minutes each. {number} people have already signed up.',
  },
};

export const ALERTS: Topic = {
  category: 'UPDATES',
  buttonLabel: 'View matches',
  textsBySubject: {
    'New matches in {city}':
      'Eight new listings fit your saved search. Two were posted in the last hour.',
    'A listing you saved closes soon':
      'It has had {percent} inquiries this week. If you are interested, today is a good day to say so.',
    'Your {month} market report':
      'Listings in {city} are up {percent}% on last year. See what that means for your search.',
    'Still looking?':
      "We haven't seen you for a while. Update your search and we'll send fewer, better matches.",
  },
};

export const APPOINTMENTS: Topic = {
  category: 'UPDATES',
  textsBySubject: {
    'Reminder: Thursday at 10:30':
      'This is a reminder of your appointment. If the time no longer suits you, please let us know a day ahead.',
    'Booking {number} is confirmed':
      "You're booked in. Please arrive ten minutes early; there is free parking behind the building.",
    'Time for your yearly check':
      'It has been twelve months since your last visit. We have openings on most weekday mornings in {month}.',
    'Our opening hours are changing':
      'From next month we open at 8 am on weekdays, and until noon on Saturdays.',
  },
};

export const LIBRARY: Topic = {
  category: 'UPDATES',
  textsBySubject: {
    'Your hold is ready for pickup':
      '"A Field Guide to Clouds" is waiting at the front desk. We will keep it for you for seven days.',
    'Two items are due on Friday':
      'Nobody is waiting for them, so you can renew both online for another three weeks.',
    'Book sale this Saturday':
      'Fill a bag for five dollars. All proceeds go to the summer reading program.',
  },
};

export const SECURITY: Topic = {
  category: 'UPDATES',
  textsBySubject: {
    'New sign-in from {city}':
      "Your account was just opened on a new device. If that was you, there's nothing to do.",
    'Your storage is almost full':
      'You have used 14.2 of 15 GB. Free up some space to keep your photos backing up.',
    "We're updating our terms":
      'The new terms are shorter and take effect next month. Your plan and price stay the same.',
  },
};
