import { getCyclicItem } from '../getCyclicItem';

const SITE_URL = 'https://trailpost.example';

const STORIES = [
  {
    title: 'The ridge at first light',
    summary:
      'Nine miles, one thermos and the best sunrise within an hour of the city.',
    color: '#d9a441',
  },
  {
    title: 'Boots, tested in mud',
    summary: 'We walked 200 miles in six pairs. The cheapest came second.',
    color: '#7fa37a',
  },
  {
    title: 'Soup for a cold summit',
    summary: 'Red lentils, smoked paprika and no washing up.',
    color: '#c9704b',
  },
  {
    title: 'Reading a contour map',
    summary: 'Five shapes that tell you what the hill will do next.',
    color: '#6c93b0',
  },
];

const renderStory = (index: number): string => {
  const { title, summary, color } = getCyclicItem(STORIES, index);
  return `<td class="column" width="270" valign="top">
    <img src="${SITE_URL}/images/story-${index}.jpg" width="260" height="140" alt="${title}" style="display:block;background-color:${color}">
    <h2>${title}</h2>
    <p>${summary}</p>
    <a href="${SITE_URL}/stories/${index}?utm_source=newsletter&amp;utm_medium=email">Read more &rarr;</a>
  </td>`;
};

/** A fixed 600 px table layout with a style block, remote images and a web font. */
export const renderNewsletter = (rowCount: number): string => {
  const rows = Array.from(
    { length: rowCount },
    (_, index) =>
      `<tr>${renderStory(2 * index)}${renderStory(2 * index + 1)}</tr>`,
  ).join('');
  return `<!DOCTYPE html PUBLIC "-//W3C//DTD XHTML 1.0 Transitional//EN">
<html><head>
<meta http-equiv="Content-Type" content="text/html; charset=UTF-8">
<title>The Trail Post</title>
<style type="text/css">
  @import url("${SITE_URL}/fonts.css");
  body { margin: 0; background-color: #ece7dc; font-family: Georgia, serif; }
  h1 { margin: 0 0 12px; font-size: 40px; line-height: 44px; color: #ffffff; }
  h2 { margin: 14px 0 6px; font-size: 21px; color: #23402e; }
  p { margin: 0 0 10px; font-size: 17px; line-height: 25px; color: #3c3a33; }
  a { color: #a8481f; font-weight: bold; }
  .hero { background: #23402e url("${SITE_URL}/images/hero.jpg") center / cover; }
  .hero p { color: #e4ecdf; }
  .button { display: inline-block; margin-top: 12px; padding: 14px 28px; border-radius: 4px; background-color: #f0b849; color: #23402e; text-decoration: none; }
  .footer p { font-size: 13px; line-height: 19px; color: #625e52; }
</style>
<!--[if mso]><style>td { font-family: Arial, sans-serif; }</style><![endif]-->
</head><body>
<div style="display:none;max-height:0;overflow:hidden">Short days, long views.&nbsp;&zwnj;&nbsp;&zwnj;</div>
<center><table role="presentation" width="600" cellpadding="0" cellspacing="0" border="0" bgcolor="#fffdf8" style="width:600px">
  <tr><td align="center" style="padding:22px;font-size:20px;letter-spacing:5px;color:#23402e">THE TRAIL POST</td></tr>
  <tr><td class="hero" align="center" bgcolor="#23402e" style="padding:56px 48px">
    <h1>Short days, long views</h1>
    <p>Twelve winter walks that get you home before dark.</p>
    <a class="button" href="${SITE_URL}/winter-walks">Find a walk</a>
  </td></tr>
  <tr><td style="padding:15px"><table role="presentation" width="570" cellpadding="12" cellspacing="0">${rows}</table></td></tr>
  <tr><td class="footer" align="center" bgcolor="#f5f0e4" style="padding:24px">
    <p>You subscribed at trailpost.example. <a href="${SITE_URL}/preferences">Change how often we write</a></p>
    <img src="${SITE_URL}/open.gif?reader=4821" width="1" height="1" alt="">
  </td></tr>
</table></center>
</body></html>`;
};
