import type { Topic } from '../types';

export const DEALS: Topic = {
  category: 'PROMOTIONS',
  buttonLabel: 'Shop now',
  textsBySubject: {
    'Last chance: {percent}% off ends tonight':
      "The sale closes at midnight, and the popular sizes are going first. No code needed: we've already marked everything down.",
    'Your weekend picks are here':
      'We chose twelve things that go with your last order. Delivery is free until Sunday on anything over $35.',
    'Still thinking it over?':
      "You left something in your cart. We'll hold it for two more days, and returns are always free.",
    'Back in stock, but not for long':
      'The one you asked about has just arrived in three new colors. Last time it sold out in a weekend.',
    'Early access starts now':
      'Members shop the {month} sale a full day before everyone else. Take an extra {percent}% off at checkout.',
    'Price drop on your wish list':
      'Three items you saved are cheaper today. The biggest drop is {amount}, while stock lasts.',
    'You have {amount} in rewards':
      'Your rewards expire at the end of {month}. Spend them online, or show this email at any register.',
    '🎁 A little something, on us':
      "It's been a year since your first order. Pick a free gift from our bestsellers to celebrate.",
    'New for {month}':
      'Fresh arrivals for home, garden & everything in between. See what our buyers are most excited about.',
    'Free delivery, today only':
      'No minimum and no small print. Order by 6 pm and it will be at your door the day after tomorrow.',
    'Extended! One more day to save':
      'You asked, we listened. Everything in the clearance aisle stays {percent}% off until tomorrow night.',
  },
};

export const FOOD: Topic = {
  category: 'PROMOTIONS',
  buttonLabel: 'See the menu',
  textsBySubject: {
    'Dinner is {percent}% off tonight':
      "Leave the pans in the cupboard. Order before 9 pm and we'll take {percent}% off the whole basket.",
    'The {month} menu has landed':
      'Six new dishes, one returning favorite and a dessert that our kitchen argued about for weeks.',
    'Hungry? Your usual is one tap away':
      'It has been a while. Reorder now and it will be with you in about 25 minutes.',
    'Two for one, every Tuesday 🍕':
      "Bring a friend, or don't. We won't tell. The offer runs from noon until we close.",
    'One more stamp and lunch is free':
      "You're nine stamps in. Order anything this week and the next one is on the house.",
    'How was your order?':
      'Tell us in three taps. Every rating goes straight to the people who cooked it.',
    'Now open late on Fridays':
      'The kitchen stays open until 1 am, with a short menu of everything that tastes best after midnight.',
  },
};

export const TRAVEL: Topic = {
  category: 'PROMOTIONS',
  buttonLabel: 'Plan your trip',
  textsBySubject: {
    '{city} from {amount}, one way':
      'Fares for the coming season are out, and the midweek seats are the cheapest we have seen this year. Book by Thursday.',
    'How was your trip to {city}?':
      'Thanks for traveling with us. Tell us about it in two minutes and we will add 200 miles to your account.',
    '48 hours in {city}':
      'Where to have breakfast, which museum to skip and the viewpoint that locals keep to themselves.',
    'Your miles expire soon':
      'You have {number} miles that run out at the end of {month}. Any booking keeps them for another year.',
    'Prices just dropped for {city}':
      'The dates you were watching are {percent}% cheaper than last week. We expect them to rise again soon.',
    'A long weekend is coming up':
      'Five places less than three hours away, each with a room for under $120 and free cancellation.',
    'Upgrade to more legroom':
      'A few front-row seats are left on your next trip. Take one now for {amount} and board first.',
  },
};

export const EVENTS: Topic = {
  category: 'PROMOTIONS',
  buttonLabel: "See what's on",
  textsBySubject: {
    "What's on in {month}":
      'Premieres, late-night classics and a family matinee every Sunday. Here is the full program.',
    'Presale opens tomorrow at 10':
      "You're on the list, so you get first pick of the seats. Have your member number ready.",
    'Just announced: one night only':
      'A last-minute date has been added for Saturday. There are 300 tickets and no second show.',
    'Picked for you this week':
      'Based on what you enjoyed lately, we think these five are worth an evening.',
    'Bring a friend for free':
      'Every ticket booked before Friday comes with a second one. Popcorn not included.',
  },
};

export const JAPANESE_SHOP: Topic = {
  category: 'PROMOTIONS',
  buttonLabel: '詳しく見る',
  textsBySubject: {
    '【本日限定】全品{percent}%オフ':
      'いつもご利用ありがとうございます。本日23時59分まで、すべての商品がお買い得です。',
    今週の新刊とおすすめ:
      '今週入荷した話題の本を、書店員のコメントと一緒にご紹介します。',
    ポイントの有効期限が近づいています:
      'お持ちのポイントは今月末で失効します。お早めにご利用ください。',
  },
};

export const ARABIC_SHOP: Topic = {
  category: 'PROMOTIONS',
  buttonLabel: 'تسوق الآن',
  textsBySubject: {
    'عروض نهاية الأسبوع وصلت':
      'خصومات على مئات المنتجات حتى مساء السبت، والتوصيل مجاني لجميع الطلبات.',
    'وصل حديثًا: تشكيلة الموسم':
      'اكتشف أحدث المنتجات التي اخترناها لك هذا الشهر قبل نفاد الكمية.',
    'هدية خاصة في انتظارك': 'شكرًا لأنك معنا. استخدم قسيمتك في طلبك القادم.',
  },
};

export const GERMAN_SHOP: Topic = {
  category: 'PROMOTIONS',
  buttonLabel: 'Jetzt bestellen',
  textsBySubject: {
    'Frisch geröstet: unser Kaffee des Monats':
      'Schokoladig, süß und mit wenig Säure. Nur solange der Vorrat reicht.',
    '{percent} % Rabatt für Stammkunden':
      'Als Dankeschön für Ihre Treue schenken wir Ihnen außerdem den Versand.',
  },
};
