import type { Topic } from '../types';

export const SOCIAL: Topic = {
  category: 'SOCIAL',
  buttonLabel: 'Take a look',
  textsBySubject: {
    'You have {percent} new notifications':
      'A lot has happened since you last looked, including three replies to your post.',
    'Your photo is getting noticed':
      '{percent} people liked your picture from {city}, and two asked where it was taken.',
    'Someone mentioned you in a comment':
      '"This is exactly the trail we were talking about. Shall we try it in {month}?"',
    'Trending in your groups':
      'A free piano, a lost tortoise (found!) and a long debate about the new bike lane.',
    "You're invited: Saturday picnic":
      'Eighteen people are going so far. Bring a blanket and something to share.',
    'A memory from three years ago':
      'Look back at the day you spent in {city}. Only you can see this unless you share it.',
    'You appeared in {percent} searches':
      'People are finding your profile. Add a line about what you are working on now.',
  },
};

export const FORUM: Topic = {
  category: 'FORUMS',
  isConversation: true,
  textsBySubject: {
    'Re: Tomato leaves turning yellow':
      'Mine did the same last year. Water less often but more deeply, and take off the lowest leaves.',
    'Re: Seed swap this spring':
      'I can bring runner beans and far too much dill. Does anyone have sweet peas to spare?',
    'Re: Who left the hose running?':
      'Not pointing fingers, but plot 14 is now a pond. The frogs seem pleased.',
  },
};

export const SUPPORT: Topic = {
  category: 'PERSONAL',
  isConversation: true,
  textsBySubject: {
    'Re: Dripping kitchen tap':
      'Thanks for letting us know. The plumber can come on Wednesday between 9 and 12. Will someone be home?',
  },
};

export const PHOTOS: Topic = {
  category: 'PERSONAL',
  attachment: {
    filename: 'Photos-{number}.zip',
    mimeType: 'application/zip',
    sizeBytes: 9_400_000,
  },
  textsBySubject: {
    'Your scans are ready':
      'Roll {number} came out beautifully. The full-size scans are attached, and you can collect the negatives any time.',
    'Proofs for your approval':
      'The proofs are attached. Reply with the numbers of the ones you like and we will print them this week.',
  },
};

export const UKRAINIAN_CLUB: Topic = {
  category: 'FORUMS',
  textsBySubject: {
    'Зустріч клубу цієї суботи':
      'Чекаємо на вас о 17:00 у читальній залі. Обговоримо книжку місяця та оберемо наступну.',
    'Що читаємо далі?':
      'Голосування триває до п’ятниці. У списку три романи та збірка есеїв.',
  },
};
