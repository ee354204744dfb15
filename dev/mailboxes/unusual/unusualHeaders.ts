import type { MessageSpec } from '../../fakeGoogle/mailbox/types';
import {
  FAILING_SITE_HOST,
  HANGING_SITE_HOST,
} from '../../fakeGoogle/sites/respondAsSite';
import { getCyclicItem } from '../getCyclicItem';

const cycleSubjects =
  (...subjects: string[]) =>
  (index: number): string =>
    getCyclicItem(subjects, index);

/** One message per sender, in the order of their SOLO cards. */
export const UNUSUAL_HEADERS: MessageSpec[] = [
  {
    from: '"Customer Relations, Greater Northwestern Metropolitan Water, Sewerage and Flood Defense Authority" <customer-relations-and-service-announcements@notifications.northwestern-metropolitan-water.example>',
    subject:
      'Important information about planned maintenance that may affect the water pressure at your address between Monday morning and Thursday evening (reference WTR-2291-0048-7731-AX)',
    text: 'Dear customer, as part of our continuing program to renew the mains in your area, our engineers will be working in your street next week. You do not need to be at home. Details: https://northwestern-metropolitan-water.example/planned-maintenance/WTR-2291-0048-7731-AX',
    attachments: [
      {
        filename:
          'Planned maintenance schedule and list of affected streets (final, revised).pdf',
        mimeType: 'application/pdf',
        sizeBytes: 412_000,
      },
    ],
  },
  {
    from: 'طيران الواحة <booking@waha-air.example>',
    subject: 'تم تأكيد حجزك إلى عمّان (الرحلة WA 204)',
    text: 'شكرًا لاختيارك طيران الواحة. يبدأ تسجيل الوصول قبل 24 ساعة من موعد الإقلاع، ونتمنى لك رحلة سعيدة.',
  },
  {
    from: '青竹茶舍 <orders@qingzhu.example>',
    subject: '您的订单已发货，预计三天内送达，请保持电话畅通',
    text: '感谢您的惠顾。您购买的明前龙井和白瓷茶具已经从杭州仓库发出，收到后请先检查包装是否完好。',
  },
  {
    from: '🎈 Party Pantry 🎈 <hello@partypantry.example>',
    subject: '🎉🎂 It’s your birthday month! 👨‍👩‍👧‍👦 Treats for everyone 🏳️‍🌈🍰',
    text: 'Cake 🍰, candles 🕯️ and confetti 🎊 are all half price until Sunday.',
  },
  {
    from: 'ספריית הגפן <notices@hagefen.example>',
    subject: 'הספר שהזמנת מחכה לך',
    text: 'אפשר לאסוף אותו מדלפק ההשאלה עד יום חמישי בשעה 18:00.',
  },
  {
    from: 'Mail Delivery Subsystem',
    subject: 'Delivery status notification (delay)',
    text: 'Your message has not been delivered yet. The server will keep trying for two more days.',
  },
  {
    from: null,
    subject: 'Scan from the second-floor copier',
    text: 'Pages: 3. Resolution: 300 dpi.',
    attachments: [
      {
        filename: 'scan0042.pdf',
        mimeType: 'application/pdf',
        sizeBytes: 6_300_000,
      },
    ],
  },
  {
    from: 'frontdesk@cornerclinic.example',
    subject: null,
    text: 'You left your umbrella here. We have put it behind the desk.',
  },
  {
    from: '=?ISO-8859-1?Q?Cr=EAperie_du_March=E9?= <bonjour@creperie.example>',
    subject: '=?UTF-8?Q?Votre_r=C3=A9servation_est_confirm=C3=A9e?=',
    text: 'Nous vous attendons samedi à 19 h 30. À bientôt !',
  },
];

/** Several messages per sender, in the order of their BULK cards. */
export const UNUSUAL_SENDERS: MessageSpec[] = [
  {
    from: '"The International Society for the Preservation of Historic Lighthouses, Foghorns and Harbor Lights" <quarterly-membership-newsletter-and-announcements@correspondence.historic-lighthouse-preservation.example>',
    count: 48,
    subject: cycleSubjects(
      'Minutes of the extraordinary general meeting on the repainting of the north tower, with three appendices and a corrected map',
      'Reminder_that_membership_renewals_for_the_coming_year_are_due_by_the_end_of_the_month',
    ),
    text: 'Dear member, the committee met for six hours and agreed on white.',
    unsubscribe: 'one-click',
  },
  {
    from: 'مكتبة النخيل للكتب والقرطاسية <news@nakheel-books.example>',
    count: 30,
    subject: cycleSubjects(
      'إصدارات جديدة هذا الأسبوع',
      'خصم 30% على الروايات حتى يوم الجمعة',
      'دعوة إلى أمسية شعرية',
    ),
    text: 'اخترنا لك مجموعة من أجمل الكتب التي وصلت إلى رفوفنا هذا الأسبوع.',
    unsubscribe: 'one-click',
  },
  {
    from: '株式会社ほしぞら鉄道 お客さまセンター <info@hoshizora-rail.example>',
    count: 20,
    subject: cycleSubjects(
      '【重要】年末年始の運転計画と指定席の予約開始日についてのお知らせ',
      '週末限定フリーきっぷ発売中',
    ),
    text: 'いつもほしぞら鉄道をご利用いただき、誠にありがとうございます。',
    unsubscribe: 'one-click',
  },
  {
    from: `Broken Deals <offers@${FAILING_SITE_HOST}>`,
    count: 7,
    subject: cycleSubjects('Everything must go', 'Final hours, again'),
    text: 'Our biggest sale since last week.',
    unsubscribe: 'one-click',
    headers: {
      'List-Unsubscribe': `<https://${FAILING_SITE_HOST}/leave>, <mailto:leave@${FAILING_SITE_HOST}>`,
    },
  },
  {
    from: `Slow Deals <offers@${HANGING_SITE_HOST}>`,
    count: 6,
    subject: cycleSubjects('Worth the wait', 'No rush: the sale never ends'),
    text: 'Take your time. We certainly do.',
    unsubscribe: 'one-click',
  },
  {
    from: 'Paper Lantern <studio@paperlantern.example>',
    count: 5,
    subject: cycleSubjects('New notebooks are in', 'A workshop on bookbinding'),
    text: 'Come and see what we have been making.',
    unsubscribe: 'web',
  },
  {
    from: 'Radio Club Bulletin <bulletin@radioclub.example>',
    count: 4,
    subject: cycleSubjects('Field day results', 'Antenna party on Sunday'),
    text: 'All members are welcome. Bring a ladder if you have one.',
    unsubscribe: 'mailto',
  },
  {
    from: '🍜 달빛분식 <event@dalbit.example>',
    count: 3,
    subject: '🌙 오늘만 떡볶이 1+1',
    text: '저녁 6시부터 9시까지 주문하시면 하나 더 드립니다.',
  },
];
