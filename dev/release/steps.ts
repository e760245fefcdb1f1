import assert from 'node:assert/strict';

import { thumbnailOf } from '@duocmua/domain/photos';
import { FORECAST_DAYS } from '@duocmua/domain/weather';
import { signInWithCustomToken } from 'firebase/auth';
import { doc, serverTimestamp, updateDoc } from 'firebase/firestore/lite';
import sharp from 'sharp';

import { standInAddress } from './localSettings';

import type { Client } from './client';
import type { SettingValues } from '../../functions/src/clients/settings';
import type { Layout } from '../run/layout';
import type { ReceivedMail } from '../standIns/mail';
import type { SentSms } from '../standIns/sms';
import type { Diagnose } from '@duocmua/domain/diagnosis';
import type { PutPhoto, RemovePhoto } from '@duocmua/domain/photos';
import type { RequestDeletion } from '@duocmua/domain/privacy';
import type { SendCode, VerifyCode } from '@duocmua/domain/signIn';
import type { GetForecast } from '@duocmua/domain/weather';

type Step = (
  given: Client & { layout: Layout; settings: Required<SettingValues> },
) => Promise<void>;

const PHONE = '0912 345 678';
const ID = 'release0check0000001';
const PHOTO = { width: 800, height: 600, channels: 3, background: '#020402' } as const;

async function nightPhoto(): Promise<string> {
  return (await sharp({ create: PHOTO }).png().toBuffer()).toString('base64');
}

async function takenBy<T>(layout: Layout, standIn: string): Promise<T[]> {
  return (await fetch(standInAddress(layout, standIn))).json() as Promise<T[]>;
}

/** One farmer's visit, in order. Between them the steps use every real client. */
export const STEPS: Record<string, Step> = {
  async 'signs in by code'({ call, auth, db, layout }) {
    await call<SendCode>('sendCode', { phone: PHONE, language: 'vi' });
    const [{ to, code = '' }] = await takenBy<SentSms>(layout, 'sms');
    assert.equal(to, '+84912345678');
    const { token } = await call<VerifyCode>('verifyCode', {
      phone: PHONE,
      code,
      attemptId: ID,
    });
    const { user } = await signInWithCustomToken(auth, token);
    await updateDoc(doc(db, 'users', user.uid), {
      displayName: 'Chú Ba',
      avatarUrl: null,
      province: '92',
      formerProvince: null,
      regionCode: 'mekong',
      crops: ['rice'],
      termsAcceptedAt: serverTimestamp(),
    });
  },

  async 'uploads a photo and removes it'({ call }) {
    const { url } = await call<PutPhoto>('putPhoto', {
      id: ID,
      base64: await nightPhoto(),
    });
    for (const address of [url, thumbnailOf(url)]) {
      const stored = await fetch(address);
      assert.equal(stored.headers.get('Content-Type'), 'image/jpeg');
      assert.equal((await sharp(await stored.arrayBuffer()).metadata()).format, 'jpeg');
    }
    await call<RemovePhoto>('removePhoto', { url });
    assert.equal((await fetch(url)).status, 404);
  },

  async 'gets a forecast'({ call }) {
    const { days } = await call<GetForecast>('getForecast', { lat: 10.03, lon: 105.78 });
    assert.equal(days.filter(({ high }) => high !== null).length, FORECAST_DAYS);
  },

  // The network runs on every photo of a covered crop, before its light is judged.
  async 'gets a diagnosis'({ call }) {
    const { doubt } = await call<Diagnose>('diagnose', {
      photoId: ID,
      crop: 'rice',
      base64: await nightPhoto(),
    });
    assert.equal(doubt, 'tooDark');
  },

  async 'reads a public page'({ settings }) {
    const page = await fetch(`${settings.PUBLIC_BASE_URL}/privacy`);
    assert.equal(page.status, 200);
    assert.ok((await page.text()).includes(settings.CONTACT_EMAIL));
  },

  async 'asks to be deleted, which reaches Apple and the operator'({
    call,
    layout,
    settings,
  }) {
    await call<RequestDeletion>('requestDeletion', { appleCode: 'code' });
    assert.deepEqual(await takenBy(layout, 'apple'), ['refresh-code']);
    const mails = await takenBy<ReceivedMail>(layout, 'mail');
    assert.deepEqual(
      mails.flatMap(({ to }) => to),
      [settings.OPERATOR_EMAIL],
    );
  },
};
