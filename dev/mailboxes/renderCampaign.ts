import { escapeUTF8 } from 'entities';

interface Campaign {
  senderName: string;
  domain: string;
  color: string;
  subject: string;
  text: string;
  buttonLabel: string;
}

/** A typical marketing mail: nested tables, inline styles, a tracking pixel. */
export const renderCampaign = (campaign: Campaign): string => {
  const { domain, color, subject, text, buttonLabel } = campaign;
  const senderName = escapeUTF8(campaign.senderName);
  return `<!DOCTYPE html>
<html><body style="margin:0;background-color:#f4f2ee">
<table role="presentation" width="100%" cellpadding="12" cellspacing="0" bgcolor="#f4f2ee"><tr><td align="center">
  <table role="presentation" dir="auto" width="100%" cellpadding="0" cellspacing="0" bgcolor="#ffffff" style="max-width:600px;font-family:Helvetica,Arial,sans-serif">
    <tr><td style="padding:16px 24px;font-size:17px;font-weight:bold;color:${color}">${senderName}</td></tr>
    <tr><td bgcolor="${color}" style="padding:32px 24px;font-size:26px;line-height:32px;font-weight:bold;color:#ffffff">${escapeUTF8(
    subject,
  )}</td></tr>
    <tr><td style="padding:24px;font-size:16px;line-height:24px;color:#2b2b2b">${escapeUTF8(
      text,
    )}</td></tr>
    <tr><td style="padding:0 24px 28px">
      <a href="https://${domain}/" style="display:inline-block;padding:12px 24px;border-radius:6px;background-color:${color};color:#ffffff;font-weight:bold;text-decoration:none">${escapeUTF8(
    buttonLabel,
  )}</a>
    </td></tr>
    <tr><td style="padding:16px 24px;border-top:1px solid #e6e2da;font-size:12px;line-height:18px;color:#66625a">
      Sent by ${senderName}. <a href="https://${domain}/preferences" style="color:#66625a">Email preferences</a>
      <img src="https://${domain}/open.gif" width="1" height="1" alt="">
    </td></tr>
  </table>
</td></tr></table>
</body></html>`;
};
