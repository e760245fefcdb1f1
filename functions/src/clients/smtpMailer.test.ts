import { once } from 'node:events';

import { createTransport } from 'nodemailer';

import { LOOPBACK } from '../../../dev/ports';
import { mailInbox } from '../../../dev/standIns/mail';

import { smtpMailer, tlsOptions } from './smtpMailer';

const { smtp, route } = mailInbox(() => {});
const local = () => ({ host: LOOPBACK, port: smtp.server.address().port });

beforeAll(() => once(smtp.listen(0, LOOPBACK), 'listening'));
afterAll(() => new Promise(resolve => smtp.close(resolve)));

test('delivers a message, whose subject cannot add a header', async () => {
  await smtpMailer({
    ...local(),
    user: 'u',
    password: 'p',
    from: 'app@duocmua.example',
  }).send({
    to: 'operator@duocmua.example',
    subject: 'Bài bị ẩn\r\nBcc: other@duocmua.example',
    text: 'Three reports',
  });
  const [mail] = JSON.parse(route().body);
  expect(mail.to).toEqual(['operator@duocmua.example']);
  expect(mail.raw).toContain('Three reports');
  expect(mail.raw).not.toMatch(/^Bcc:/m);
});

test("with a remote host's options, a server that offers no TLS is refused", async () => {
  const transport = createTransport({
    ...local(),
    ...tlsOptions('mail.duocmua.example', 587),
  });
  await expect(transport.verify()).rejects.toMatchObject({ code: 'ETLS' });
});
