import type { Classifier } from '../diagnosis/classifier';
import type { Point, Series } from '@duocmua/domain/weather';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

export type Clock = { now(): number };

export type SmsSender = {
  /** Resolves once the gateway has taken the message. `to` is in E.164. */
  send(message: { to: string; text: string }): Promise<void>;
};

export type Mailer = {
  send(message: { to: string; subject: string; text: string }): Promise<void>;
};

/** Holds JPEG files, which anyone with the address can read. */
export type Bucket = {
  put(key: string, bytes: Buffer): Promise<void>;
  get(key: string): Promise<Buffer | null>;
  /** Succeeds when the file is already gone. */
  remove(key: string): Promise<void>;
  /** Some of the keys under `folder/`; none only when it is empty. */
  list(prefix: string): Promise<string[]>;
};

export type AppleAccounts = {
  /** Ends the app's access to an Apple ID. A code works once, for five minutes. */
  revoke(authorizationCode: string): Promise<'revoked' | 'codeRefused'>;
};

export type Forecaster = {
  /** Seven days from this morning. Rejects when there is no sound answer in time. */
  at(point: Point): Promise<Series>;
};

export type Settings = {
  photoBaseUrl: string;
  /** Where the public pages are served. Printed QR codes hold it. */
  publicBaseUrl: string;
  contactEmail: string;
  operatorEmail: string;
  hashKey: string;
  /** Past this many codes in a day, only numbers that have an account get one. */
  smsDailyCap: number;
};

/** Everything outside our own code. An entry point builds it and hands it in. */
export type Services = {
  db: Firestore;
  auth: Auth;
  clock: Clock;
  sms: SmsSender;
  mail: Mailer;
  bucket: Bucket;
  apple: AppleAccounts;
  classifier: Classifier;
  forecast: Forecaster;
  settings: Settings;
};
