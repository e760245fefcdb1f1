import { phoneField } from '@duocmua/domain/signIn';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { signInWithApple, signInWithGoogle, useAction } from '@/api';
import { useDevice } from '@/device';
import { useLanguage } from '@/i18n';

import { sendCode } from '../services/signIn';

import type { Failure } from '@/types/loading';
import type { Control } from 'react-hook-form';

export type Provider = 'google' | 'apple';

type Way = 'phone' | Provider;

type WaysIn = {
  control: Control<{ phone: string }>;
  providers: Provider[];
  start(way: Way): void;
  busyWith: Way | null;
  failure: Failure | null;
};

const schema = z.object({ phone: phoneField });

/** The ways to sign in, of which one runs at a time. */
export function useWaysIn(typedBefore: string): WaysIn {
  const { identity } = useDevice();
  const language = useLanguage();
  const [way, setWay] = useState<Way>('phone');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { phone: typedBefore },
  });

  const ways: Record<Way, () => Promise<unknown> | undefined> = {
    phone: handleSubmit(({ phone }) => sendCode(phone, language)),
    google: () =>
      identity.google().then(proof => proof && signInWithGoogle(proof.idToken)),
    apple: () => identity.apple?.().then(proof => proof && signInWithApple(proof)),
  };
  const { run, isBusy, failure } = useAction(async (chosen: Way) => {
    setWay(chosen);
    await ways[chosen]();
  });

  return {
    control,
    providers: identity.apple ? ['google', 'apple'] : ['google'],
    start: run,
    busyWith: isBusy ? way : null,
    failure,
  };
}
