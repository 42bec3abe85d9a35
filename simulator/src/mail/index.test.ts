import { createTransport } from 'nodemailer';
import { afterAll, expect, it } from 'vitest';
import { startMailSimulator } from '.';

const mail = await startMailSimulator();
afterAll(() => mail.close());

const send = (to: string, text: string) =>
  createTransport(mail.env.SMTP_URL).sendMail({ from: mail.env.MAIL_FROM, to, subject: 'Grüße', text });

it('hands over each mail once, decoded, and waits for the next', async () => {
  const link = `http://127.0.0.1/sign-in?code=${'x'.repeat(120)}`;
  await send('ann@example.com', `Öffnen: ${link}`);
  expect(await mail.takeMailTo('ann@example.com')).toMatchObject({ subject: 'Grüße', links: [link] });
  const next = mail.takeMailTo('ann@example.com');
  await send('bob@example.com', 'other');
  await send('ann@example.com', 'second');
  expect((await next).text.trim()).toBe('second');
});

it('refuses mail on demand', async () => {
  mail.refusing = true;
  await expect(send('ann@example.com', 'x')).rejects.toMatchObject({ responseCode: 451 });
});
